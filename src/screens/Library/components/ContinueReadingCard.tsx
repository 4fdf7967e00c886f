import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findSection, formatSectionRef} from '../../../entities/QuestionBank';
import {useAppSelector, useServices} from '../../../shared/store/hooks';
import {AppText, Card, Column, defineStyles, Icon, Row} from '../../../shared/ui';

export function ContinueReadingCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useSheet();
  const {bank} = useServices();
  const position = useAppSelector(state => state.reading.position);
  const location = position && findSection(bank.getCatalog(), position.sectionId);
  if (!location) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Reader', position)} style={styles.card}>
      <Row>
        <Icon name="book-open-page-variant-outline" size={32} color="onFilled" />
        <Column fill>
          <AppText variant="label" color="onFilled">
            {t('library.continueReading')}
          </AppText>
          <AppText variant="small" color="onFilled">
            {formatSectionRef(location)} · {location.section.title}
          </AppText>
        </Column>
        <Icon name="chevron-left" color="onFilled" />
      </Row>
    </Card>
  );
}

const useSheet = defineStyles(colors => ({card: {backgroundColor: colors.filled}}));
