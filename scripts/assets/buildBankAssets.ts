import {formatSourceRef} from '../../src/entities/QuestionBank/lib/formatSourceRef';
import type {
  Catalog,
  CatalogChapter,
  StudyAsset,
  TextAsset,
} from '../../src/entities/QuestionBank/model/bank.types';
import {filterCheckedContent} from '../bank/checkItems';
import {listQuestions, readAllSourceChapters, readVerdicts} from '../bank/contentStore';
import {resolveEvidence} from '../bank/evidence';
import type {SourceChapter} from '../bank/source.types';
import {getCorpusSection, readCorpusChapter} from '../corpus/corpusStore';
import {MANIFEST} from '../corpus/manifest';
import type {CorpusChapter} from '../corpus/parseChapter';

function buildStudyAsset(
  bookTitle: string,
  source: SourceChapter,
  corpus: CorpusChapter | undefined,
): StudyAsset {
  const asset: StudyAsset = {summaries: {}, questions: []};
  for (const section of source.sections) {
    const sectionId = `${source.book}-${source.chapter}-${section.number}`;
    const paragraphs = corpus && getCorpusSection(corpus, section.number).paragraphs;
    asset.summaries[sectionId] = section.summary;
    for (const question of section.questions) {
      const {paragraph, fromWord, toWord} = question.evidence;
      asset.questions.push({
        ...question,
        sectionId,
        sectionTitle: section.title,
        sourceRef: formatSourceRef(bookTitle, source.chapter, section.number),
        sourceExcerpt: paragraphs ? resolveEvidence(paragraphs, question) : null,
        evidence: {paragraph, fromWord, toWord},
      });
    }
  }
  return asset;
}

function buildTextAsset(chapterId: string, corpus: CorpusChapter): TextAsset {
  return Object.fromEntries(
    corpus.sections.map(({number, paragraphs, boldRanges}) => [
      `${chapterId}-${number}`,
      {passageText: paragraphs.join('\n'), boldRanges},
    ]),
  );
}

/** Joins the checked questions with the book's text. Returns each asset by its name. */
export function buildBankAssets({includeText}: {includeText: boolean}): Map<string, unknown> {
  const sources = readAllSourceChapters()
    .map(chapter => filterCheckedContent(chapter, readVerdicts(chapter)))
    .filter(({sections}) => sections.length > 0);
  const assets = new Map<string, unknown>();
  const catalog: Catalog = {hasText: includeText, books: []};

  for (const book of MANIFEST.books) {
    const chapters: CatalogChapter[] = [];
    for (const {number} of book.chapters) {
      const id = `${book.id}-${number}`;
      const source = sources.find(
        candidate => candidate.book === book.id && candidate.chapter === number,
      );
      const corpus = includeText ? readCorpusChapter({book: book.id, chapter: number}) : undefined;
      if (source) {
        assets.set(`study-${id}`, buildStudyAsset(book.title, source, corpus));
      }
      if (corpus) {
        assets.set(`text-${id}`, buildTextAsset(id, corpus));
      }
      const outline = corpus ?? source;
      if (outline) {
        const sections = outline.sections.map(section => ({
          id: `${id}-${section.number}`,
          number: section.number,
          title: section.title,
        }));
        chapters.push({id, number, title: outline.title, sections});
      }
    }
    if (chapters.length > 0) {
      catalog.books.push({id: book.id, title: book.title, chapters});
    }
  }

  assets.set('catalog', catalog);
  assets.set(
    'questionIds',
    listQuestions(sources).map(({id}) => id),
  );
  return assets;
}
