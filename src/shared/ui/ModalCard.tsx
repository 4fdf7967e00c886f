import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {AppText} from './AppText';
import {useRegisterDialog} from './DialogHost';
import {useAnnouncement} from './hooks/useAnnouncement';
import {useTransitionInputLock} from './InputLock';
import {Column} from './Stack';
import {CONTENT_COLUMN, defineStyles, RADII, SPACING} from './theme';

interface ModalCardProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** A dialog with scrolling content. It is open for as long as it is mounted. */
export function ModalCard({
  title,
  subtitle,
  onDismiss,
  actions,
  children,
}: ModalCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  useAnnouncement(title);
  useRegisterDialog();
  useTransitionInputLock();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.card}>
        <Column role="dialog" aria-label={title} style={styles.shrink}>
          <ScrollView contentContainerStyle={styles.content}>
            <Column>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="small" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </Column>
            {children}
          </ScrollView>
          <Column gap="sm" style={styles.actions}>
            {actions}
          </Column>
        </Column>
      </Modal>
    </Portal>
  );
}

const useSheet = defineStyles(colors => ({
  card: {
    ...CONTENT_COLUMN,
    width: '92%',
    maxHeight: '94%',
    borderRadius: RADII.lg,
    backgroundColor: colors.card,
  },
  shrink: {flexShrink: 1},
  content: {gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm},
  actions: {padding: SPACING.xl, paddingTop: SPACING.md},
}));
