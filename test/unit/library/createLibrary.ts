import {
  type BankAssetReader,
  type Catalog,
  getParentId,
  QuestionBank,
} from '../../../src/entities/QuestionBank';
import {createBankReader} from '../support/createBankReader';

interface SectionContent {
  title?: string;
  text?: string;
  summary?: string;
  questionCount?: number;
}

function findOrAdd<Item extends {id: string}>(items: Item[], newItem: Item): Item {
  if (!items.some(({id}) => id === newItem.id)) {
    items.push(newItem);
  }
  return items.find(({id}) => id === newItem.id)!;
}

/** Builds a bank from sections by id. A book's or a chapter's title is its id. */
export function createLibrary(sections: Record<string, SectionContent>) {
  const catalog: Catalog = {hasText: true, books: []};
  const questionIds = Object.entries(sections).flatMap(([id, {questionCount = 0}]) =>
    Array.from({length: questionCount}, (_, index) => `${id}-${index + 1}`),
  );
  const readQuestionAsset = createBankReader(questionIds);
  const assets: Record<string, object> = {catalog, questionIds};

  for (const [id, {title = 'title', text = 'text', summary}] of Object.entries(sections)) {
    const [bookId, chapterNumber, sectionNumber] = id.split('-');
    const chapterId = getParentId(id);
    const book = findOrAdd(catalog.books, {id: bookId, title: bookId, chapters: []});
    const chapter = findOrAdd(book.chapters, {
      id: chapterId,
      number: Number(chapterNumber),
      title: chapterId,
      sections: [],
    });
    chapter.sections.push({id, number: Number(sectionNumber), title});
    assets[`text-${chapterId}`] = {
      ...assets[`text-${chapterId}`],
      [id]: {passageText: text, boldRanges: []},
    };
    const studyName = `study-${chapterId}`;
    assets[studyName] ??= readQuestionAsset(studyName) ?? {summaries: {}, questions: []};
    assets[studyName].summaries[id] = summary;
  }

  const readAssetNames = new Set<string>();
  const readBankAsset: BankAssetReader = name => {
    readAssetNames.add(name);
    return assets[name];
  };
  return {bank: new QuestionBank(readBankAsset, () => {}), catalog, readBankAsset, readAssetNames};
}
