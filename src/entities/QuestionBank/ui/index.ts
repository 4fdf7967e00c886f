export * from './BookAttribution';
export * from './GeneratedText';
export * from './NoRulingNotice';
export * from './PassageText';
