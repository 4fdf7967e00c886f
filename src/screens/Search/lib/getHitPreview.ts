import type {QuestionBank} from '../../../entities/QuestionBank';
import {
  buildSnippet,
  type SearchHit,
  type SearchTerm,
  type Snippet,
} from '../../../features/LibrarySearch';

interface HitPreview {
  source: 'passage' | 'summary';
  snippet: Snippet;
}

/** Quotes the passage, unless the hit is in the summary or the build has no text. */
export function getHitPreview(
  bank: QuestionBank,
  {section, field}: SearchHit,
  terms: readonly SearchTerm[],
): HitPreview | undefined {
  if (!section) {
    return undefined;
  }
  const passage = field === 'summary' ? undefined : bank.getPassage(section.id);
  const body = passage?.passageText ?? bank.getSummary(section.id) ?? '';
  return {source: passage ? 'passage' : 'summary', snippet: buildSnippet(terms, body)};
}
