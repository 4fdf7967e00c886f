import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, defineStyles, Icon, RADII, Row, SPACING, Touchable} from '../../../shared/ui';

/** Looks like the search field that it opens. */
export function SearchButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useSheet();
  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={styles.button}>
      <Row gap="sm">
        <Icon name="magnify" />
        <AppText color="textSecondary">{t('library.search.label')}</AppText>
      </Row>
    </Touchable>
  );
}

const useSheet = defineStyles(colors => ({
  button: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
}));
