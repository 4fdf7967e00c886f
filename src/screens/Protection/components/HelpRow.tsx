import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../shared/store/hooks';
import {ActionButton, AppText, ListRow, ModalCard} from '../../../shared/ui';

export function HelpRow({topic}: {topic: 'restricted' | 'battery'}): ReactElement {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const [isOpen, setOpen] = useState(false);
  const closeDialog = (): void => setOpen(false);
  const title = t(`protection.help.${topic}.title`);
  const actions = (
    <>
      <ActionButton
        label={t('protection.openAppInfo')}
        onPress={() => bridge.openSettings('appInfo')}
      />
      <ActionButton kind="ghost" label={t('common.close')} onPress={closeDialog} />
    </>
  );
  return (
    <>
      <ListRow
        icon="help-circle-outline"
        tone="neutral"
        title={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ModalCard title={title} onDismiss={closeDialog} actions={actions}>
          <AppText>{t(`protection.help.${topic}.body`)}</AppText>
        </ModalCard>
      )}
    </>
  );
}
