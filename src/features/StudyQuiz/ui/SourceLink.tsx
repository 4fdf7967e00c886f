import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NoRulingNotice, SourceRefRow} from '../../../entities/QuestionBank/ui';
import {useServices} from '../../../shared/store/hooks';
import {ActionButton, ModalCard, Touchable} from '../../../shared/ui';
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
        <SourceRefRow sourceRef={sourceRef} />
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
