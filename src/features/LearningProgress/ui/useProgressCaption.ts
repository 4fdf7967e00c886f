import {useTranslation} from 'react-i18next';
import {useLearntCount} from './useLearning';

/** The progress of the book or chapter `id`, or only its size until a section is learnt. */
export function useProgressCaption(id: string, sectionCount: number): string {
  const {t} = useTranslation();
  const count = useLearntCount(id);
  return count > 0
    ? t('progress.learntOf', {count, total: sectionCount})
    : t('library.sectionCount', {count: sectionCount});
}
