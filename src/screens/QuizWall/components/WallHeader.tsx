import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../shared/store/hooks';
import {ActionButton, AppText, Column, Row, SPACING} from '../../../shared/ui';

interface WallHeaderProps {
  icon: ReactNode;
  title: string;
  offer: string;
}

export function WallHeader({icon, title, offer}: WallHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {bridge} = useServices();
  return (
    <Row gap="sm" style={styles.header}>
      {icon}
      <Column fill>
        <AppText role="heading" variant="label" numberOfLines={1} limitScale>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" limitScale>
          {offer}
        </AppText>
      </Column>
      <ActionButton
        kind="outline"
        icon="home"
        label={t('wall.leave')}
        aria-label={t('wall.leaveToLauncher')}
        limitScale
        onPress={() => bridge.openLauncher()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
