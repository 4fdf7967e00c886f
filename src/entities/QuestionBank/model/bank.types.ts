import type {WordRange} from '../../../shared/lib/wordRange';
import type {Question} from './questionSchema';

// Ids nest: book `brachot`, chapter `brachot-8`, section `brachot-8-2`, question `brachot-8-2-1`.

export interface CatalogSection {
  id: string;
  number: number;
  title: string;
}

export interface CatalogChapter {
  id: string;
  number: number;
  title: string;
  sections: CatalogSection[];
}

export interface CatalogBook {
  id: string;
  title: string;
  chapters: CatalogChapter[];
}

export interface Catalog {
  /** False in a build without the book's text, which lists only sections with a summary. */
  hasText: boolean;
  books: CatalogBook[];
}

export interface Passage {
  /** The book's own words, one paragraph a line. */
  passageText: string;
  boldRanges: WordRange[];
}

/** The asset `text-<chapterId>`: passages by section id. */
export type TextAsset = Record<string, Passage>;

/** The asset `study-<chapterId>`. */
export interface StudyAsset {
  summaries: Record<string, string>;
  questions: Question[];
}

/** Returns the bundled JSON asset `name`, or undefined when there is none. */
export type BankAssetReader = (name: string) => unknown;
