import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, Row} from '../../../shared/ui';

const TILES = [
  {route: 'Library', key: 'library', icon: 'bookshelf', tone: 'primary'},
  {route: 'Progress', key: 'progress', icon: 'chart-bar', tone: 'success'},
  {route: 'Schedules', key: 'schedules', icon: 'calendar-clock', tone: 'warning'},
  {route: 'Protection', key: 'protection', icon: 'shield-lock-outline', tone: 'accent'},
] as const;

export function NavigationTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap align="stretch">
      {TILES.map(({route, key, icon, tone}) => (
        <IconTile
          key={key}
          icon={icon}
          tone={tone}
          title={t(`${key}.title`)}
          caption={t(`home.tiles.${key}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Row>
  );
}
