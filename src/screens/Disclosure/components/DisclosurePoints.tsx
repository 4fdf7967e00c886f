import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow, RowGroup} from '../../../shared/ui';

const POINTS = [
  {key: 'reads', icon: 'eye-outline'},
  {key: 'neverReads', icon: 'eye-off-outline'},
  {key: 'staysLocal', icon: 'cellphone-lock'},
  {key: 'purpose', icon: 'hand-heart-outline'},
  {key: 'voluntary', icon: 'toggle-switch-off-outline'},
] as const;

export function DisclosurePoints(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText>{t('disclosure.intro')}</AppText>
      <RowGroup>
        {POINTS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`disclosure.points.${key}.title`)}
            caption={t(`disclosure.points.${key}.body`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
