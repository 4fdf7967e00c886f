import manifestJson from '../../content/corpus-manifest.json';

export interface ManifestChapter {
  number: number;
  sectionCount: number;
  lastSection: number;
  sha256: string;
}

export interface ManifestBook {
  id: string;
  title: string;
  chapters: ManifestChapter[];
}

export interface ChapterKey {
  book: string;
  chapter: number;
}

export const MANIFEST: {source: string; books: ManifestBook[]} = manifestJson;

export function getManifestChapter({book, chapter}: ChapterKey): ManifestChapter {
  const chapters = MANIFEST.books.find(({id}) => id === book)?.chapters;
  const entry = chapters?.find(({number}) => number === chapter);
  if (!entry) {
    throw new Error(`Unknown chapter "${book}/${chapter}"; expected a name such as brachot/8`);
  }
  return entry;
}

/** Parses `book/chapter`, such as `brachot/8`. */
export function parseChapterKey(name: string): ChapterKey {
  const [book = '', chapter] = name.split('/');
  return {book, chapter: getManifestChapter({book, chapter: Number(chapter)}).number};
}
