import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {refreshAppList} from '../../../entities/Device';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {ActionButton, EmptyState} from '../../../shared/ui';

export function EmptyAppList(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.device.appListStatus);
  switch (status) {
    case 'stale':
      return <ActivityIndicator aria-label={t('apps.loading')} size="large" />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-outline"
          tone="warning"
          title={t('apps.failed.title')}
          body={t('apps.failed.body')}>
          <ActionButton label={t('common.retry')} onPress={() => dispatch(refreshAppList())} />
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          icon="magnify"
          title={t('apps.noResults.title')}
          body={t('apps.noResults.body')}
        />
      );
  }
}
