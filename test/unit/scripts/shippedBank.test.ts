import {beforeAll, describe, expect, it} from '@jest/globals';
import {buildBankAssets} from '../../../scripts/assets/buildBankAssets';
import {readAllSourceChapters, readSpoiledQuestions} from '../../../scripts/bank/contentStore';
import {findFormErrors} from '../../../scripts/bank/formChecks';
import type {BareQuestion} from '../../../scripts/bank/source.types';
import {measureBank, meetsTarget} from '../../../scripts/bank/statistics';
import {isCorpusImported} from '../../../scripts/corpus/corpusStore';
import {QuestionBank} from '../../../src/entities/QuestionBank';

const describeWithText = isCorpusImported() ? describe : describe.skip;

function buildBank(options: {includeText: boolean}): QuestionBank {
  const assets = buildBankAssets(options);
  return new QuestionBank(
    name => assets.get(name),
    () => {},
  );
}

function serializeContent({text, options, correctIndex}: BareQuestion): string {
  return JSON.stringify([text, [...options].sort(), options[correctIndex]]);
}

describe('the bank', () => {
  const bank = buildBank({includeText: false});
  const questions = bank.getQuestionIds().flatMap(id => bank.getQuestion(id) ?? []);

  it('has no form errors', () => {
    expect(findFormErrors(readAllSourceChapters())).toEqual([]);
  });

  it('meets every target of coverage, guessing and checking', () => {
    expect(measureBank().filter(statistic => !meetsTarget(statistic))).toEqual([]);
  });

  it('has no entry that the app skips as invalid', () => {
    expect(questions.map(({id}) => id)).toEqual(bank.getQuestionIds());
  });

  it('ships no spoiled question, under any id', () => {
    const spoiled = readAllSourceChapters().flatMap(readSpoiledQuestions);
    const shippedContent = new Set(questions.map(serializeContent));
    expect(
      spoiled.filter(
        question => bank.getQuestion(question.id) || shippedContent.has(serializeContent(question)),
      ),
    ).toEqual([]);
  });

  it('has no excerpt in a build without the text', () => {
    expect(questions.filter(({sourceExcerpt}) => sourceExcerpt !== null)).toEqual([]);
  });
});

describeWithText('the bank with the imported text', () => {
  let bank: QuestionBank;

  beforeAll(() => {
    bank = buildBank({includeText: true});
  });

  it('has a passage for each of 3,058 sections', () => {
    const sections = bank
      .getCatalog()
      .books.flatMap(book => book.chapters.flatMap(chapter => chapter.sections));
    expect(new Set(sections.map(({id}) => id)).size).toBe(3058);
    expect(sections.filter(({id}) => !bank.getPassage(id)?.passageText)).toEqual([]);
  });

  it("resolves every evidence pointer to words of its section's passage", () => {
    const unresolvedIds = bank.getQuestionIds().filter(id => {
      const {sectionId = '', sourceExcerpt} = bank.getQuestion(id) ?? {};
      return !sourceExcerpt || !bank.getPassage(sectionId)?.passageText.includes(sourceExcerpt);
    });
    expect(unresolvedIds).toEqual([]);
  });
});
