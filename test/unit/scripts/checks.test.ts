import {describe, expect, it, jest} from '@jest/globals';
import {buildBankAssets} from '../../../scripts/assets/buildBankAssets';
import {formatBatch, parseVerdict} from '../../../scripts/bank/checkBatch';
import {listCheckItems} from '../../../scripts/bank/checkItems';
import {readAllSourceChapters, readVerdicts} from '../../../scripts/bank/contentStore';
import type {SourceChapter, Verdict} from '../../../scripts/bank/source.types';
import {compileSampleDraft, CORPUS, DRAFT, PRUNING_ID, WATERING_ID} from './sampleDraft';

jest.mock('../../../scripts/bank/contentStore', () => ({
  ...jest.requireActual<object>('../../../scripts/bank/contentStore'),
  readAllSourceChapters: jest.fn(),
  readVerdicts: jest.fn(),
}));

const CHAPTER = compileSampleDraft().chapter;

const PASSING_VERDICTS: Verdict[] = listCheckItems(CHAPTER).map(item => ({
  kind: item.kind,
  id: item.id,
  hash: item.hash,
  answerIndex: item.kind === 'question' ? item.question.correctIndex : undefined,
  faults: [],
}));

function buildQuestionIds(chapter: SourceChapter, verdicts: Verdict[]): unknown {
  jest.mocked(readAllSourceChapters).mockReturnValue([chapter]);
  jest.mocked(readVerdicts).mockReturnValue(verdicts);
  return buildBankAssets({includeText: false}).get('questionIds');
}

/** Moves every key to the next option, and changes no text. */
function shiftKeys(chapter: SourceChapter): SourceChapter {
  const sections = chapter.sections.map(section => ({
    ...section,
    questions: section.questions.map(question => ({
      ...question,
      correctIndex: (question.correctIndex + 1) % 4,
    })),
  }));
  return {...chapter, sections};
}

describe('the asset build', () => {
  it('ships questions that passed every check', () => {
    expect(buildQuestionIds(CHAPTER, PASSING_VERDICTS)).toEqual([WATERING_ID, PRUNING_ID]);
  });

  it.each([
    ['text', 'When are', 'At what time are'],
    ['right option', '+ Early', '+ Very early'],
    ['wrong option', '- Midday', '- Morning'],
    ['explanation', 'Less water', 'More water'],
    ['evidence', '> at dawn', '> like sun'],
  ])(
    'leaves out a question whose %s was edited after its check',
    (_name, original, replacement) => {
      const {chapter} = compileSampleDraft(DRAFT.replace(original, replacement));
      expect(buildQuestionIds(chapter, PASSING_VERDICTS)).toEqual([PRUNING_ID]);
    },
  );

  it('leaves out questions whose keys were edited', () => {
    expect(buildQuestionIds(shiftKeys(CHAPTER), PASSING_VERDICTS)).toEqual([]);
  });

  it('leaves out a section whose summary was edited', () => {
    const {chapter} = compileSampleDraft(DRAFT.replace('A summary', 'An outline'));
    expect(buildQuestionIds(chapter, PASSING_VERDICTS)).toEqual([]);
  });

  it.each(['summary', 'question', 'explanation'])(
    'ships nothing without the %s check',
    missingKind => {
      expect(
        buildQuestionIds(
          CHAPTER,
          PASSING_VERDICTS.filter(({kind}) => kind !== missingKind),
        ),
      ).toEqual([]);
    },
  );

  it.each<Partial<Verdict>>([{answerIndex: null}, {faults: ['ambiguous']}])(
    'lets no later pass overrule the verdict %j',
    rejection => {
      const rejections = PASSING_VERDICTS.filter(({id}) => id === WATERING_ID).map(verdict => ({
        ...verdict,
        ...rejection,
      }));
      expect(buildQuestionIds(CHAPTER, [...rejections, ...PASSING_VERDICTS])).toEqual([PRUNING_ID]);
    },
  );
});

describe('a blind batch', () => {
  function listBlindItems(chapter: SourceChapter) {
    return listCheckItems(chapter).filter(
      ({kind, id}) => kind === 'question' && id === WATERING_ID,
    );
  }

  it('does not depend on the key', () => {
    expect(formatBatch(listBlindItems(shiftKeys(CHAPTER)), CORPUS)).toBe(
      formatBatch(listBlindItems(CHAPTER), CORPUS),
    );
  });

  it("maps the checker's letter back to the stored option", () => {
    const items = listBlindItems(CHAPTER);
    const [, token, letter] = /\[(\w+)\].*([A-D])\. Early/s.exec(formatBatch(items, CORPUS)) ?? [];
    expect(PASSING_VERDICTS).toContainEqual(parseVerdict(`${token} ${letter} ok`, items));
  });
});
