import type {BankAssetReader} from '../../src/entities/QuestionBank';
import sampleBank from './sampleBank.json';

const assets: Record<string, unknown> = sampleBank;

/** A small bank of arithmetic questions: six valid ones and three invalid ones. */
export const readSampleBankAsset: BankAssetReader = name => assets[name];
