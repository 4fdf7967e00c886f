import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, AppText, Column, Icon, ModalCard, Row, Touchable} from '../../../shared/ui';

/** Must be visible wherever a question, an explanation or a summary is. */
export function NoRulingNotice(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const closeDialog = (): void => setOpen(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)}>
        <Row gap="sm">
          <Icon name="information-outline" size={18} />
          <Column fill>
            <AppText variant="caption" color="textSecondary" limitScale>
              {t('notice.short')}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      {isOpen && (
        <ModalCard
          title={t('notice.title')}
          onDismiss={closeDialog}
          actions={<ActionButton label={t('common.understood')} onPress={closeDialog} />}>
          <AppText>{t('notice.full')}</AppText>
        </ModalCard>
      )}
    </>
  );
}
