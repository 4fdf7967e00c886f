import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Column, defineStyles, SPACING} from '../../../shared/ui';
import {NoRulingNotice} from './NoRulingNotice';

/** Pins the no-ruling notice under a scrolling body. `children` are the screen's actions. */
export function NoticeFooter({children}: {children?: ReactNode}): ReactElement {
  const styles = useSheet();
  return (
    <View style={styles.footer}>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
      <NoRulingNotice />
    </View>
  );
}

const useSheet = defineStyles(colors => ({
  footer: {paddingHorizontal: SPACING.lg, borderTopWidth: 1, borderColor: colors.divider},
  actions: {paddingTop: SPACING.sm},
}));
