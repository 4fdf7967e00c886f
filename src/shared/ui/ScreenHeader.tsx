import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {IconAction} from './IconAction';
import {Column, Row} from './Stack';
import {SPACING} from './theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({title, subtitle, onBack, actions}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconAction icon="arrow-right" label={t('common.back')} onPress={onBack} />
      <Column fill>
        <AppText role="heading" variant="title" numberOfLines={2} limitScale>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textSecondary" limitScale>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({header: {padding: SPACING.xs}});
