import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {ModalCard} from './ModalCard';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on either choice. */
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const handleConfirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <ModalCard
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton kind="destructive" label={confirmLabel} onPress={handleConfirm} />
          <ActionButton kind="ghost" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }>
      <AppText>{body}</AppText>
      {children}
    </ModalCard>
  );
}
