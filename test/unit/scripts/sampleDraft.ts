import {compileDraft} from '../../../scripts/bank/draft';
import type {CorpusChapter} from '../../../scripts/corpus/parseChapter';

export const PARAGRAPHS = [
  'Gardens need care.',
  'Roses like sun. Water them at dawn (see ch. 3) and never at noon. Prune them in winter.',
];

export const CORPUS: CorpusChapter = {
  title: 'Gardening',
  sections: [{number: 2, title: 'Roses', paragraphs: PARAGRAPHS, boldRanges: []}],
};

export const WATERING_ID = 'brachot-1-2-1';
export const PRUNING_ID = 'brachot-1-2-2';

export const DRAFT = `## 2
${'A summary of rose care. '.repeat(8)}

? 1 When are roses watered?
+ Early
- Midday
- Evening
- Night
! Less water evaporates.
> at dawn

? 2 Which season suits pruning?
+ Winter
- Spring
- Summer
- Autumn
! The plant is dormant.
> Prune them

? 3:wrongKey What do roses like?
+ Shade
- Sun
- Frost
- Salt
`;

/** The key names a chapter of the manifest, because check hashes include its SHA-256. */
export function compileSampleDraft(draft = DRAFT) {
  return compileDraft({book: 'brachot', chapter: 1}, draft, CORPUS);
}
