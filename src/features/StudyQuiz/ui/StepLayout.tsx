import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {NoticeFooter} from '../../../entities/QuestionBank/ui';
import {ScrollBody, SPACING, useTransitionInputLock} from '../../../shared/ui';

interface StepLayoutProps {
  children: ReactNode;
  actions?: ReactNode;
}

/** One step of a quiz. Give each step its own `key`, so that a double tap never acts on two. */
export function StepLayout({children, actions}: StepLayoutProps): ReactElement {
  useTransitionInputLock();
  return (
    <>
      <ScrollBody contentContainerStyle={styles.content}>{children}</ScrollBody>
      <NoticeFooter>{actions}</NoticeFooter>
    </>
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.md, paddingBottom: SPACING.xs}});
