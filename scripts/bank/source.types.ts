import type {WordRange} from '../../src/shared/lib/wordRange';
import type {ChapterKey} from '../corpus/manifest';

export interface Evidence extends WordRange {
  hash: string;
}

export const DEFECTS = ['wrongKey', 'twoRight', 'unsupported'] as const;
export type Defect = (typeof DEFECTS)[number];

export interface SourceQuestion {
  id: string;
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  evidence: Evidence;
}

export interface SourceSection {
  number: number;
  title: string;
  summary: string;
  questions: SourceQuestion[];
}

export interface SourceChapter extends ChapterKey {
  title: string;
  sections: SourceSection[];
}

export type BareQuestion = Pick<SourceQuestion, 'id' | 'text' | 'options' | 'correctIndex'>;

/** A deliberately defective question that measures the checker. It never ships. */
export interface SpoiledQuestion extends BareQuestion {
  section: number;
  defect: Defect;
}

export const FAULTS = ['ambiguous', 'unsupported', 'hebrew', 'notInSummary', 'unsuitable'] as const;
export type Fault = (typeof FAULTS)[number];

/** What a checker said about one item. `hash` covers everything that it saw of the item. */
export interface Verdict {
  kind: 'summary' | 'question' | 'explanation';
  id: string;
  hash: string;
  /** For a question: the chosen index into the stored options, or null for "none is right". */
  answerIndex?: number | null;
  faults: Fault[];
  note?: string;
}
