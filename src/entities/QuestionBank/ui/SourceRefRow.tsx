import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Icon, Row} from '../../../shared/ui';

/** The label of a control that opens the passage at `sourceRef`. */
export function SourceRefRow({sourceRef}: {sourceRef: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="sm">
      <Icon name="book-open-page-variant-outline" size={20} color="primary" />
      <Column fill>
        <AppText variant="smallMedium" color="primary">
          {t('quiz.openSource', {sourceRef})}
        </AppText>
      </Column>
      <Icon name="chevron-left" size={20} color="primary" />
    </Row>
  );
}
