export * from './lib/catalogLookup';
export * from './lib/formatSourceRef';
export * from './lib/getParentId';
export type {WordSpan} from './lib/splitParagraph';
export type * from './model/bank.types';
export * from './model/questionBank';
export type {Question} from './model/questionSchema';
