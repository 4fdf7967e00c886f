import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShemaSwitchRow} from '../../../features/ShemaReminder/ui';
import {formatDuration} from '../../../shared/lib/formatDuration';
import {useAppSelector} from '../../../shared/store/hooks';
import {ListRow, RowGroup} from '../../../shared/ui';

export function ShemaCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const intervalMin = useAppSelector(state => state.settings.shemaIntervalMin);
  return (
    <RowGroup>
      <ShemaSwitchRow />
      <ListRow
        icon="clock-outline"
        title={t('shema.settingsRow')}
        caption={t('shema.every', {duration: formatDuration(intervalMin)})}
        onPress={() => navigation.navigate('Shema')}
      />
    </RowGroup>
  );
}
