import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Column} from './Stack';

export function Statistic({value, label}: {value: string; label: string}): ReactElement {
  return (
    <Column fill accessible>
      <AppText variant="title" color="primary" centered limitScale>
        {value}
      </AppText>
      <AppText variant="small" color="textSecondary" centered>
        {label}
      </AppText>
    </Column>
  );
}
