import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NoRulingNotice} from '../../../entities/QuestionBank/ui';
import {useServices} from '../../../shared/store/hooks';
import {ActionButton, AppText, Column, Icon, ModalCard, Row, Touchable} from '../../../shared/ui';
import {SourceText, type SourceTextProps} from './SourceText';

/** The source reference, which opens its passage. */
export function SourceLink(props: SourceTextProps): ReactElement {
  const {t} = useTranslation();
  const {bank} = useServices();
  const [isOpen, setOpen] = useState(false);
  const closeDialog = (): void => setOpen(false);
  const {sourceRef, sectionId, sectionTitle} = props.question;
  return (
    <>
      <Touchable onPress={() => setOpen(true)}>
        <Row gap="sm">
          <Icon name="book-open-page-variant-outline" size={20} color="primary" />
          <Column fill>
            <AppText variant="smallMedium" color="primary">
              {t('quiz.openSource', {sourceRef})}
            </AppText>
          </Column>
          <Icon name="chevron-left" size={20} color="primary" />
        </Row>
      </Touchable>
      {isOpen && (
        <ModalCard
          title={sectionTitle}
          subtitle={sourceRef}
          onDismiss={closeDialog}
          actions={<ActionButton label={t('quiz.backToQuiz')} onPress={closeDialog} />}>
          <SourceText {...props} />
          {!bank.getPassage(sectionId) && <NoRulingNotice />}
        </ModalCard>
      )}
    </>
  );
}
