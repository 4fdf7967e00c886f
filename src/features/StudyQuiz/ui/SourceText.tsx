import type {ReactElement} from 'react';
import type {Question} from '../../../entities/QuestionBank';
import {GeneratedText, PassageText} from '../../../entities/QuestionBank/ui';
import {useServices} from '../../../shared/store/hooks';

export interface SourceTextProps {
  question: Question;
  /** Only after the answer: before it, finding the sentence is the study. */
  highlightEvidence?: boolean;
}

/** The section behind `question`, or our summary of it in a build without the book's text. */
export function SourceText({question, highlightEvidence}: SourceTextProps): ReactElement {
  const {bank} = useServices();
  const passage = bank.getPassage(question.sectionId);
  return passage ? (
    <PassageText passage={passage} highlights={highlightEvidence ? [question.evidence] : []} />
  ) : (
    <GeneratedText kind="summary" text={bank.getSummary(question.sectionId) ?? ''} />
  );
}
