import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {useAnnouncement} from './hooks/useAnnouncement';

export function FieldError({message}: {message: string | undefined}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="small" color="error">
      {message}
    </AppText>
  ) : null;
}
