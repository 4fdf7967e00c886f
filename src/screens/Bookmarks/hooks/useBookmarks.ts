import {useState} from 'react';
import {findSection, type SectionLocation} from '../../../entities/QuestionBank';
import {useAppSelector, useServices} from '../../../shared/store/hooks';

/** Newest first. A removed bookmark stays listed until the screen closes, so it can be restored. */
export function useBookmarks(): SectionLocation[] {
  const catalog = useServices().bank.getCatalog();
  const bookmarkedIds = useAppSelector(state => state.reading.bookmarkedIds);
  const [initialIds] = useState(bookmarkedIds);
  return [...new Set([...initialIds, ...bookmarkedIds])]
    .reverse()
    .flatMap(id => findSection(catalog, id) ?? []);
}
