import type {ReactElement, ReactNode} from 'react';
import {Column} from './Stack';
import {defineStyles, SPACING} from './theme';

export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const styles = useSheet();
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  footer: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
