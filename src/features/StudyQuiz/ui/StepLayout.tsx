import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoticeFooter} from '../../../entities/QuestionBank/ui';
import {Column, ScrollBody, SPACING} from '../../../shared/ui';

/** Longer than Android's double-tap timeout of 300 ms. */
const INPUT_DELAY_MS = 350;

interface StepLayoutProps {
  children: ReactNode;
  actions?: ReactNode;
}

/** One step of a quiz. It ignores touches at first, so a double tap never acts on two steps. */
export function StepLayout({children, actions}: StepLayoutProps): ReactElement {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column fill>
      <ScrollBody contentContainerStyle={styles.content}>{children}</ScrollBody>
      <NoticeFooter>{actions}</NoticeFooter>
      {!acceptsInput && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Column>
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.md, paddingBottom: SPACING.xs}});
