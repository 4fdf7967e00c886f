import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column} from '../../../shared/ui';

const LICENCE_ADDRESS = 'creativecommons.org/licenses/by/4.0';

export function BookAttribution(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="small" color="textSecondary">
        {t('about.book.credit')}
      </AppText>
      <AppText variant="small" color="textSecondary" selectable>
        {LICENCE_ADDRESS}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {t('about.book.changes')}
      </AppText>
    </Column>
  );
}
