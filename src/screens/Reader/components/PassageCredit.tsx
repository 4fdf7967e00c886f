import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSourceRef, type SectionLocation} from '../../../entities/QuestionBank';
import {AppText, defineStyles, SPACING} from '../../../shared/ui';

/** Marks where the book's own words end. */
export function PassageCredit({location}: {location: SectionLocation}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const {book, chapter, section} = location;
  const sourceRef = formatSourceRef(book.title, chapter.number, section.number);
  return (
    <AppText variant="caption" color="textSecondary" style={styles.credit}>
      {t('library.reader.credit', {sourceRef})}
    </AppText>
  );
}

const useSheet = defineStyles(colors => ({
  credit: {
    marginTop: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
