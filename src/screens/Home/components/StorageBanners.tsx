import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {recoveryAcknowledged} from '../../../entities/StorageStatus';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {ActionButton, Callout} from '../../../shared/ui';

export function StorageBanners(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const writeFailed = useAppSelector(state => state.storageStatus.writeFailed);
  const recovery = useAppSelector(state => state.recovery);
  return (
    <>
      {writeFailed && (
        <Callout tone="error" icon="content-save-alert-outline" text={t('storage.writeFailed')} />
      )}
      {recovery && (
        <Callout tone="warning" icon="backup-restore" text={t(`storage.${recovery}`)}>
          <ActionButton
            kind="outline"
            label={t('common.understood')}
            onPress={() => dispatch(recoveryAcknowledged())}
          />
        </Callout>
      )}
    </>
  );
}
