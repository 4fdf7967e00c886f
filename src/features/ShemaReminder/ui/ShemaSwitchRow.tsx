import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shemaEnabledSet} from '../../../entities/Settings';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {SwitchRow} from '../../../shared/ui';

export function ShemaSwitchRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const enabled = useAppSelector(state => state.settings.shemaEnabled);
  return (
    <SwitchRow
      icon="star-david"
      title={t('shema.title')}
      caption={t('shema.caption')}
      value={enabled}
      onChange={value => dispatch(shemaEnabledSet(value))}
    />
  );
}
