import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before the screen closes with unsaved changes. */
export function DiscardPrompt({hasChanges}: {hasChanges: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
