import {getManifestChapter} from '../corpus/manifest';
import {computeShortHash} from '../lib/hash';
import type {
  BareQuestion,
  SourceChapter,
  SourceQuestion,
  SourceSection,
  Verdict,
} from './source.types';

/** One thing for a checker to judge. Any edit changes `hash`, which voids earlier verdicts. */
export type CheckItem = {id: string; hash: string; section: SourceSection} & (
  | {kind: 'summary'}
  | {kind: 'question'; question: BareQuestion}
  | {kind: 'explanation'; question: SourceQuestion}
);

export type CheckStatus = 'unchecked' | 'passed' | 'failed';

export function createSummaryItem(chapter: SourceChapter, section: SourceSection): CheckItem {
  const id = `${chapter.book}-${chapter.chapter}-${section.number}`;
  const hash = computeShortHash(getManifestChapter(chapter).sha256, id, section.summary);
  return {kind: 'summary', id, hash, section};
}

export function createQuestionItem(summaryItem: CheckItem, question: BareQuestion): CheckItem {
  const hash = computeShortHash(summaryItem.hash, question.text, question.options);
  return {kind: 'question', id: question.id, hash, section: summaryItem.section, question};
}

function createExplanationItem(section: SourceSection, question: SourceQuestion): CheckItem {
  const {id, text, options, correctIndex, explanation, evidence} = question;
  const hash = computeShortHash(text, options[correctIndex], explanation, evidence.hash);
  return {kind: 'explanation', id, hash, section, question};
}

export function listCheckItems(chapter: SourceChapter): CheckItem[] {
  return chapter.sections.flatMap(section => {
    const summaryItem = createSummaryItem(chapter, section);
    return [
      summaryItem,
      ...section.questions.flatMap(question => [
        createQuestionItem(summaryItem, question),
        createExplanationItem(section, question),
      ]),
    ];
  });
}

/** `correctIndex` is the key of the question that the verdict is about, if any. */
export function isRejection(verdict: Verdict, correctIndex: number | undefined): boolean {
  return (
    verdict.faults.length > 0 ||
    (verdict.kind === 'question' && verdict.answerIndex !== correctIndex)
  );
}

/** A rejection is final for that wording: asking another checker cannot overrule it. */
export function getCheckStatus(item: CheckItem, verdicts: Verdict[]): CheckStatus {
  const itemVerdicts = verdicts.filter(({hash}) => hash === item.hash);
  const correctIndex = item.kind === 'question' ? item.question.correctIndex : undefined;
  if (itemVerdicts.length === 0) {
    return 'unchecked';
  }
  return itemVerdicts.some(verdict => isRejection(verdict, correctIndex)) ? 'failed' : 'passed';
}

/** Returns `chapter` without the summaries and questions that have not passed every check. */
export function filterCheckedContent(chapter: SourceChapter, verdicts: Verdict[]): SourceChapter {
  const excludedIds = new Set(
    listCheckItems(chapter)
      .filter(item => getCheckStatus(item, verdicts) !== 'passed')
      .map(({id}) => id),
  );
  const sections = chapter.sections
    .filter(section => !excludedIds.has(createSummaryItem(chapter, section).id))
    .map(section => ({
      ...section,
      questions: section.questions.filter(({id}) => !excludedIds.has(id)),
    }));
  return {...chapter, sections};
}
