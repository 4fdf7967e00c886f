import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionButton, EmptyState, ScreenFrame, ScrollBody} from '../../shared/ui';

interface StorageGateProps {
  onRetry: () => void;
  children: ReactElement;
}

/** Holds the screens back until the stored state has loaded, and explains a failed load. */
export function StorageGate({onRetry, children}: StorageGateProps): ReactElement {
  const {t} = useTranslation();
  const phase = useAppSelector(state => state.storageStatus.phase);
  if (phase === 'ready') {
    return children;
  }
  return (
    <ScreenFrame>
      {phase !== 'loading' && (
        <ScrollBody>
          <EmptyState
            icon="database-alert-outline"
            tone="warning"
            title={t(`storage.${phase}.title`)}
            body={t(`storage.${phase}.body`)}>
            {phase === 'unreadable' && <ActionButton label={t('common.retry')} onPress={onRetry} />}
          </EmptyState>
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
