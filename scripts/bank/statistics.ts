import {filterCheckedContent, isRejection} from './checkItems';
import {
  listQuestions,
  readAllSourceChapters,
  readSpoiledQuestions,
  readVerdicts,
} from './contentStore';
import {deriveCorrectIndex} from './draft';
import {findFormErrors} from './formChecks';
import {MAX_GUESSING_SCORE, scoreGuessing} from './guessing';
import {DEFECTS, type SourceChapter, type SpoiledQuestion} from './source.types';

const MIN_QUESTIONS_BY_BOOK: Array<[bookIds: string[], minimum: number]> = [
  [['brachot'], 350],
  [['shabat'], 300],
  [['tefila'], 200],
  [['zmanim'], 130],
  [['kashrut'], 130],
  [['likutim_a', 'likutim_b'], 140],
  [['pesach'], 50],
  [['yamim'], 50],
  [['sucot'], 50],
  [['moadim'], 50],
  [['tefilat_nashim'], 50],
];

export interface Statistic {
  name: string;
  value: number;
  min?: number;
  max?: number;
}

export function meetsTarget({value, min = -Infinity, max = Infinity}: Statistic): boolean {
  return value >= min && value <= max;
}

function measureCoverage(shipped: SourceChapter[]): Statistic[] {
  const sections = shipped.flatMap(chapter => chapter.sections);
  return [
    {name: 'questions shipped', value: listQuestions(shipped).length, min: 1500},
    {
      name: 'sections with questions',
      value: sections.filter(({questions}) => questions.length > 0).length,
      min: 500,
    },
    ...MIN_QUESTIONS_BY_BOOK.map(([bookIds, min]) => ({
      name: `questions in ${bookIds.join(' + ')}`,
      value: listQuestions(shipped.filter(({book}) => bookIds.includes(book))).length,
      min,
    })),
  ];
}

function measureChecks(source: SourceChapter[], shipped: SourceChapter[]): Statistic[] {
  const verdicts = source.flatMap(readVerdicts);
  const spoiled = source.flatMap(readSpoiledQuestions);
  const spoiledIds = new Set(spoiled.map(({id}) => id));
  const keys = new Map(
    [...listQuestions(source), ...spoiled].map(({id, correctIndex}) => [id, correctIndex]),
  );
  const rejectedIds = new Set(
    verdicts
      .filter(verdict =>
        isRejection(verdict, keys.get(verdict.id) ?? deriveCorrectIndex(verdict.id)),
      )
      .map(({id}) => id),
  );
  const summaryIds = new Set(verdicts.filter(({kind}) => kind === 'summary').map(({id}) => id));
  const writtenIds = [...new Set([...keys.keys(), ...verdicts.map(({id}) => id)])].filter(
    id => !spoiledIds.has(id) && !summaryIds.has(id),
  );
  const getCaughtPercent = (questions: SpoiledQuestion[]): number =>
    (100 * questions.filter(({id}) => rejectedIds.has(id)).length) / questions.length;
  return [
    {name: 'questions written', value: writtenIds.length},
    {
      name: 'questions that failed a check',
      value: writtenIds.filter(id => rejectedIds.has(id)).length,
    },
    {name: 'questions dropped', value: writtenIds.length - listQuestions(shipped).length},
    {
      name: 'summaries that failed a check',
      value: [...summaryIds].filter(id => rejectedIds.has(id)).length,
    },
    {name: 'spoiled questions', value: spoiled.length, min: 60},
    {name: 'spoiled caught, %', value: getCaughtPercent(spoiled), min: 95},
    ...DEFECTS.map(defect => ({
      name: `spoiled caught, ${defect}, %`,
      value: getCaughtPercent(spoiled.filter(question => question.defect === defect)),
    })),
  ];
}

export function measureBank(): Statistic[] {
  const source = readAllSourceChapters();
  const shipped = source.map(chapter => filterCheckedContent(chapter, readVerdicts(chapter)));
  return [
    ...measureCoverage(shipped),
    ...scoreGuessing(listQuestions(shipped)).map(({strategy, score}) => ({
      name: `guessing by ${strategy}, %`,
      value: 100 * score,
      max: 100 * MAX_GUESSING_SCORE,
    })),
    ...measureChecks(source, shipped),
  ];
}

export function printStatistics(): void {
  const statistics = measureBank();
  console.table(
    Object.fromEntries(
      statistics.map(({name, ...row}) => [name, {...row, value: Number(row.value.toFixed(1))}]),
    ),
  );
  const errors = [
    ...findFormErrors(readAllSourceChapters()),
    ...statistics
      .filter(statistic => !meetsTarget(statistic))
      .map(({name}) => `Misses its target: ${name}`),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}
