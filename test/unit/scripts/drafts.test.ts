import {describe, expect, it} from '@jest/globals';
import {listQuestions} from '../../../scripts/bank/contentStore';
import {formatDraft} from '../../../scripts/bank/draft';
import {locateEvidence, resolveEvidence} from '../../../scripts/bank/evidence';
import {findCopiedRuns, findFormErrors} from '../../../scripts/bank/formChecks';
import {scoreGuessing} from '../../../scripts/bank/guessing';
import {extractWordRange} from '../../../src/shared/lib/wordRange';
import {
  compileSampleDraft,
  CORPUS,
  DRAFT,
  PARAGRAPHS,
  PRUNING_ID,
  WATERING_ID,
} from './sampleDraft';

describe('compileDraft', () => {
  it('keys the option marked with +', () => {
    const questions = listQuestions([compileSampleDraft().chapter]);
    expect(questions.map(({options, correctIndex}) => options[correctIndex])).toEqual([
      'Early',
      'Winter',
    ]);
  });

  it('keeps a spoiled question out of the chapter', () => {
    const {chapter, spoiled} = compileSampleDraft();
    expect(listQuestions([chapter]).map(({id}) => id)).toEqual([WATERING_ID, PRUNING_ID]);
    expect(spoiled).toMatchObject([{id: 'brachot-1-2-3', defect: 'wrongKey'}]);
  });

  it("keeps a question's id when an earlier one is removed", () => {
    const {chapter} = compileSampleDraft(DRAFT.replace(/\? 1 .*?(?=\? 2 )/s, ''));
    expect(listQuestions([chapter]).map(({id}) => id)).toEqual([PRUNING_ID]);
  });

  it('inverts formatDraft', () => {
    const compiled = compileSampleDraft();
    expect(compileSampleDraft(formatDraft(compiled.chapter, compiled.spoiled, CORPUS))).toEqual(
      compiled,
    );
  });

  it('accepts CRLF line ends', () => {
    expect(compileSampleDraft(DRAFT.replaceAll('\n', '\r\n'))).toEqual(compileSampleDraft());
  });

  it('accepts a BOM', () => {
    expect(compileSampleDraft(`\ufeff${DRAFT}`)).toEqual(compileSampleDraft());
  });

  it.each([
    ['no right option', '+ Early', '- Early'],
    ['two right options', '- Midday', '+ Midday'],
    ['no explanation', '! Less water evaporates.', ''],
    ['a quote that is not in the section', '> at dawn', '> at dusk'],
  ])('names a question with %s', (_name, original, replacement) => {
    expect(compileSampleDraft(DRAFT.replace(original, replacement)).errors).toEqual([
      expect.stringContaining(WATERING_ID),
    ]);
  });

  it('rejects a misspelt defect, which would otherwise ship as a real question', () => {
    expect(compileSampleDraft(DRAFT.replace('wrongKey', 'wrongkey')).errors).toEqual([
      expect.stringContaining('brachot-1-2-3'),
    ]);
  });
});

describe('an evidence pointer', () => {
  it.each([
    ['expands to the whole sentence', 'in winter', 'Prune them in winter.'],
    [
      'ends no sentence inside a citation',
      'at dawn',
      'Water them at dawn (see ch. 3) and never at noon.',
    ],
    ['spans an ellipsis', 'Roses like ... in winter', PARAGRAPHS[1]],
  ])('%s', (_name, quote, expected) => {
    expect(extractWordRange(PARAGRAPHS, locateEvidence(PARAGRAPHS, quote))).toBe(expected);
  });

  it('is refused for an ambiguous quote', () => {
    expect(() => locateEvidence(PARAGRAPHS, 'them')).toThrow('2 matches');
  });

  it('fails to resolve after the text shifts', () => {
    const shiftedParagraphs = PARAGRAPHS.map(paragraph => `Note: ${paragraph}`);
    const questions = listQuestions([compileSampleDraft().chapter]);
    expect(() => questions.map(question => resolveEvidence(shiftedParagraphs, question))).toThrow(
      WATERING_ID,
    );
  });
});

describe('the form checks', () => {
  it('pass a well-formed chapter', () => {
    expect(findFormErrors([compileSampleDraft().chapter])).toEqual([]);
  });

  it.each([
    ['four different options', '- Midday', '- early.'],
    ['each option needs', '- Midday', `- ${'a'.repeat(71)}`],
    ['refers to the passage', 'When are', 'לפי הקטע'],
    ['duplicate id', '? 2 ', '? 1 '],
    ['summary has 39 words', 'A summary', 'Summary'],
  ])('report "%s"', (message, original, replacement) => {
    const {chapter} = compileSampleDraft(DRAFT.replace(original, replacement));
    expect(findFormErrors([chapter])).toEqual([expect.stringContaining(message)]);
  });

  it.each([
    {wordCount: 7, errorCount: 0},
    {wordCount: 8, errorCount: 1},
  ])(
    'report $errorCount copied runs for $wordCount words of the source',
    ({wordCount, errorCount}) => {
      const words = 'מחשב מקלדת עכבר מסך מדפסת סורק רמקול מצלמה'.split(' ');
      const corpus = {
        title: '',
        sections: [{number: 2, title: '', paragraphs: [words.join(' ')], boldRanges: []}],
      };
      const {chapter} = compileSampleDraft(
        DRAFT.replace('The plant is dormant.', words.slice(0, wordCount).join(', ')),
      );
      expect(findCopiedRuns(chapter, corpus)).toHaveLength(errorCount);
    },
  );
});

describe('scoreGuessing', () => {
  it.each([
    {options: ['the longest', 'b', 'c', 'd'], score: 1},
    {options: ['a', 'b', 'c', 'd'], score: 0.25},
    {options: ['a', 'the longest', 'c', 'd'], score: 0},
  ])('scores picking the longest of $options as $score', ({options, score}) => {
    const results = scoreGuessing([{id: 'id', text: 'text', options, correctIndex: 0}]);
    expect(results.find(({strategy}) => strategy === 'longest')?.score).toBe(score);
  });
});
