import type {Loosening} from '../../../entities/PendingChange';
import {i18n} from '../../../shared/config/i18n';

export function describeLoosening(loosening: Loosening): string {
  switch (loosening.kind) {
    case 'minutesUp':
      return i18n.t('change.loosening.minutesUp', {
        appLabel: loosening.appLabel,
        from: i18n.t('change.loosening.from', {count: loosening.fromMinutes}),
        to: i18n.t('change.loosening.to', {count: loosening.toMinutes}),
      });
    case 'budgetUp':
      return i18n.t('change.loosening.budgetUp', loosening);
    case 'disableApp':
    case 'removeApp':
      return i18n.t(`change.loosening.${loosening.kind}`, loosening);
    case 'widenSchedule':
      return i18n.t('change.loosening.widenSchedule', {
        count: loosening.appLabels.length,
        appLabel: loosening.appLabels[0] ?? '',
      });
    default:
      return i18n.t(`change.loosening.${loosening.kind}`);
  }
}
