import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {IconAction} from '../../../shared/ui';
import {bookmarkToggled} from '../model/readingSlice';

interface BookmarkToggleProps {
  sectionId: string;
  /** The section's title, for the accessible name. */
  title: string;
}

export function BookmarkToggle({sectionId, title}: BookmarkToggleProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => state.reading.bookmarkedIds.includes(sectionId));
  return (
    <IconAction
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'text'}
      label={t(isBookmarked ? 'library.bookmarks.remove' : 'library.bookmarks.add', {title})}
      onPress={() => dispatch(bookmarkToggled(sectionId))}
    />
  );
}
