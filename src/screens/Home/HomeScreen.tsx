import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandHeading, ScreenFrame, ScrollBody} from '../../shared/ui';
import {BudgetCard} from './components/BudgetCard';
import {GuardedAppList} from './components/GuardedAppList';
import {GuardStatusBanner} from './components/GuardStatusBanner';
import {NavigationTiles} from './components/NavigationTiles';
import {ShemaCard} from './components/ShemaCard';
import {StorageBanners} from './components/StorageBanners';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame>
      <ScrollBody>
        <BrandHeading title={t('common.appName')} subtitle={t('common.tagline')} />
        <StorageBanners />
        <GuardStatusBanner />
        <GuardedAppList />
        <BudgetCard />
        <NavigationTiles />
        <ShemaCard />
      </ScrollBody>
    </ScreenFrame>
  );
}
