export * from './lib/formatSourceRef';
export * from './lib/getParentId';
export type * from './model/bank.types';
export * from './model/questionBank';
export type {Question} from './model/questionSchema';
