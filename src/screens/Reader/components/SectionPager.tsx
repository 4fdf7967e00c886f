import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAdjacentSections, type SectionLocation} from '../../../entities/QuestionBank';
import {ActionButton, Column, defineStyles, SPACING} from '../../../shared/ui';

export function SectionPager({location}: {location: SectionLocation}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useSheet();
  const {previous, next} = getAdjacentSections(location);
  // Navigating to the focused route replaces its params, so Back still leaves the reader.
  const openSection = (sectionId: string): void => navigation.navigate('Reader', {sectionId});
  return (
    <View style={styles.pager}>
      {previous && (
        <ActionButton
          kind="ghost"
          icon="chevron-right"
          label={t('library.reader.previous')}
          limitScale
          onPress={() => openSection(previous.id)}
          style={styles.button}
        />
      )}
      <Column fill />
      {next && (
        <ActionButton
          kind="ghost"
          icon="chevron-left"
          label={t('library.reader.next')}
          limitScale
          onPress={() => openSection(next.id)}
          style={[styles.button, styles.next]}
        />
      )}
    </View>
  );
}

const useSheet = defineStyles(colors => ({
  pager: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider},
  button: {flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md},
  next: {flexDirection: 'row-reverse'},
}));
