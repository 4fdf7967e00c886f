import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Stack';
import {RADII, SPACING, type Tone, useColors} from './theme';

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text?: string;
  limitScale?: boolean;
  /** An action, shown under the text. */
  children?: ReactNode;
}

export function Callout({
  tone,
  icon,
  title,
  text,
  limitScale,
  children,
}: CalloutProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md" style={[styles.callout, {backgroundColor: colors[tone].tint}]}>
      <Row gap={title ? 'md' : 'sm'}>
        <Icon name={icon} size={title ? 32 : 20} color={tone} />
        <Column fill aria-live="polite">
          {title !== undefined && (
            <AppText variant="subtitle" color={tone}>
              {title}
            </AppText>
          )}
          {text !== undefined && (
            <AppText variant="small" limitScale={limitScale}>
              {text}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({callout: {padding: SPACING.md, borderRadius: RADII.md}});
