import type {ReactElement, ReactNode} from 'react';
import {AppText} from './AppText';
import {Column} from './Stack';

export function Section({title, children}: {title?: string; children: ReactNode}): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}
