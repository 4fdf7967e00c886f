import type {CatalogSection, ChapterLocation, QuestionBank} from '../../../entities/QuestionBank';
import type {SearchTerm} from '../lib/parseQuery';
import {type MatchRank, rankBody, rankHeading} from '../lib/rankMatch';

export interface SearchHit extends ChapterLocation {
  /** Absent when the chapter's own heading matched. */
  section?: CatalogSection;
  field: 'heading' | 'passage' | 'summary';
  rank: MatchRank;
}

/**
 * Yields the hits of one field of one chapter at a time, and each section at most once. Headings
 * come first, since they need no chapter loaded.
 */
export function* scanLibrary(
  bank: QuestionBank,
  terms: readonly SearchTerm[],
): Generator<SearchHit[], void> {
  const locations = bank
    .getCatalog()
    .books.flatMap(book => book.chapters.map(chapter => ({book, chapter})));
  const foundSections = new Set<CatalogSection>();

  function scanSections(
    {book, chapter}: ChapterLocation,
    field: SearchHit['field'],
    rankSection: (section: CatalogSection) => MatchRank | undefined,
  ): SearchHit[] {
    const hits: SearchHit[] = [];
    chapter.sections.forEach(section => {
      const rank = foundSections.has(section) ? undefined : rankSection(section);
      if (rank) {
        foundSections.add(section);
        hits.push({book, chapter, section, field, rank});
      }
    });
    return hits;
  }

  yield locations.flatMap<SearchHit>(location => {
    const rank = rankHeading(terms, location.chapter.title);
    return rank ? {...location, field: 'heading', rank} : [];
  });
  for (const location of locations) {
    yield scanSections(location, 'heading', ({title}) => rankHeading(terms, title));
  }
  for (const location of locations) {
    const passages = bank.getChapterPassages(location.chapter.id);
    if (passages) {
      yield scanSections(location, 'passage', ({id, title}) =>
        rankBody(terms, title, passages[id]?.passageText ?? ''),
      );
    }
  }
  for (const location of locations) {
    const summaries = bank.getChapterSummaries(location.chapter.id);
    if (summaries) {
      yield scanSections(location, 'summary', ({id, title}) =>
        rankBody(terms, title, summaries[id] ?? ''),
      );
    }
  }
}
