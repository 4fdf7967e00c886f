import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RuleEdit} from '../../../entities/PendingChange';
import {ConfirmDialog, type IconName, ListRow} from '../../../shared/ui';
import {useChangePlan, useSubmitChange} from './useChange';

interface DestructiveEditRowProps {
  icon: IconName;
  title: string;
  edit: RuleEdit;
  confirmation?: {title: string; body: string; cancelLabel?: string};
}

/** A row that submits one edit, captioned with what that edit would take. */
export function DestructiveEditRow({
  icon,
  title,
  edit,
  confirmation,
}: DestructiveEditRowProps): ReactElement {
  const {t} = useTranslation();
  const {outcome} = useChangePlan([edit]);
  const submitChange = useSubmitChange();
  const [isConfirming, setConfirming] = useState(false);
  const submitEdit = (): void => submitChange([edit]);
  return (
    <>
      <ListRow
        icon={icon}
        tone="error"
        title={title}
        caption={t(`change.shortOutcome.${outcome}`)}
        trailing={null}
        disabled={outcome === 'refused'}
        onPress={confirmation ? () => setConfirming(true) : submitEdit}
      />
      {confirmation && isConfirming && (
        <ConfirmDialog
          {...confirmation}
          confirmLabel={title}
          onConfirm={submitEdit}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
