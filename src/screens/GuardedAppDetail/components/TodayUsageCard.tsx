import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../../entities/Device/ui';
import {getGrantRemainingMs} from '../../../entities/Grant';
import {formatCountdown} from '../../../shared/lib/time';
import {useAppSelector} from '../../../shared/store/hooks';
import {Card, Row, Statistic} from '../../../shared/ui';

export function TodayUsageCard({packageName}: {packageName: string}): ReactElement {
  const {t} = useTranslation();
  const usedMs = useAppSelector(state => state.today.usedMsByPackage[packageName] ?? 0);
  const grantMs = useAppSelector(state => getGrantRemainingMs(state.grants, packageName));
  return (
    <Card>
      <Row>
        <AppIcon packageName={packageName} size={52} />
        <Statistic value={formatCountdown(usedMs)} label={t('appDetail.usedToday')} />
        <Statistic value={formatCountdown(grantMs)} label={t('appDetail.remaining')} />
      </Row>
    </Card>
  );
}
