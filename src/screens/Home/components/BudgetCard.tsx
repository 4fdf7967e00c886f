import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BudgetSummary} from '../../../entities/Budget/ui';
import {useAppSelector} from '../../../shared/store/hooks';
import {AppText, Card, Column, Icon, ListRow, Row} from '../../../shared/ui';

export function BudgetCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const budget = useAppSelector(state => state.budget);
  const openBudget = (): void => navigation.navigate('Budget');
  if (!budget.enabled) {
    return (
      <Card flush>
        <ListRow
          icon="timer-sand"
          title={t('budget.title')}
          caption={t('home.budgetOff')}
          onPress={openBudget}
        />
      </Card>
    );
  }
  return (
    <Card onPress={openBudget}>
      <Row>
        <Column fill>
          <AppText variant="label">{t('budget.title')}</AppText>
        </Column>
        <Icon name="chevron-left" />
      </Row>
      <BudgetSummary budget={budget} />
    </Card>
  );
}
