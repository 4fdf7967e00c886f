import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LogEntry} from '../../entities/DiagnosticLog';
import {toLocalTime} from '../../shared/lib/time';
import {useAppSelector, useServices} from '../../shared/store/hooks';
import {AppText, Card, CardList, Column, EmptyState, StackScreen} from '../../shared/ui';

function LogEntryCard({entry}: {entry: LogEntry}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  return (
    <Card>
      <Column>
        <AppText variant="caption" color="textSecondary">
          {toLocalTime(entry.wallMs, clock).format('D.M.YYYY, HH:mm')}
        </AppText>
        <AppText variant="bodyMedium">{t(`about.log.codes.${entry.code}`)}</AppText>
        {entry.detail !== '' && (
          <AppText variant="small" color="textSecondary" selectable>
            {entry.detail}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

export function LogScreen(): ReactElement {
  const {t} = useTranslation();
  const entries = useAppSelector(state => state.log);
  return (
    <StackScreen title={t('about.log.title')}>
      <CardList
        data={[...entries].reverse()}
        renderItem={({item}) => <LogEntryCard entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            {...t('about.log.empty', {returnObjects: true})}
          />
        }
      />{' '}
    </StackScreen>
  );
}
