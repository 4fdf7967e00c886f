import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Column} from './Stack';
import {SPACING, type Tone} from './theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, tone, title, body, children}: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <Column gap="sm" style={styles.message}>
        <IconBadge icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        <AppText color="textSecondary" centered>
          {body}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center'},
  message: {alignItems: 'center', paddingVertical: SPACING.sm},
});
