import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Icon, MeterBar, Row, SPACING, Touchable} from '../../../shared/ui';
import {useLearntCount} from './useLearning';

interface ProgressRowProps {
  /** The id of a book or a chapter. */
  id: string;
  title: string;
  /** Shown in place of the progress until a section is learnt. */
  details: string[];
  sectionCount: number;
  leading: ReactNode;
  onPress: () => void;
}

export function ProgressRow({
  id,
  title,
  details,
  sectionCount,
  leading,
  onPress,
}: ProgressRowProps): ReactElement {
  const {t} = useTranslation();
  const count = useLearntCount(id);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        {leading}
        <Column fill gap="xs">
          <Column>
            <AppText variant="bodyMedium">{title}</AppText>
            <AppText variant="small" color="textSecondary">
              {count > 0
                ? t('progress.learntOf', {count, total: sectionCount})
                : details.join(' · ')}
            </AppText>
          </Column>
          {count > 0 && <MeterBar share={count / sectionCount} />}
        </Column>
        <Icon name="chevron-left" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg},
});
