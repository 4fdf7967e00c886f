import {useAppSelector, useServices} from '../../../shared/store/hooks';
import type {Learning, SectionStatus} from '../lib/summarizeLearning';
import {selectLearning} from '../model/selectLearning';

export function useLearning(): Learning {
  const {bank} = useServices();
  return useAppSelector(state => selectLearning(state, bank));
}

/** Re-renders only when the count of this book or chapter changes. */
export function useLearntCount(id: string): number {
  const {bank} = useServices();
  return useAppSelector(state => selectLearning(state, bank).learntCounts.get(id) ?? 0);
}

export function useSectionStatus(sectionId: string): SectionStatus | undefined {
  const {bank} = useServices();
  return useAppSelector(state => selectLearning(state, bank).statusBySection.get(sectionId));
}
