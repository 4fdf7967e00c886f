export * from './ChangeFooter';
export * from './DestructiveEditRow';
export * from './useChange';
export * from './useRuleForm';
