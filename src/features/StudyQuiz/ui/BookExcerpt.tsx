import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, defineStyles, SPACING} from '../../../shared/ui';

export function BookExcerpt({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  return (
    <Column style={styles.excerpt}>
      <AppText variant="smallMedium" color="textSecondary">
        {t('quiz.excerpt')}
      </AppText>
      <AppText variant="book" testID="excerpt">
        {text}
      </AppText>
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  excerpt: {paddingStart: SPACING.md, borderStartWidth: 3, borderColor: colors.warning.main},
}));
