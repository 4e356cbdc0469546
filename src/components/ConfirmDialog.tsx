import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n';
import { radius, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'destructive' | 'primary';
  onConfirm: () => void;
  onCancel: () => void;
}

/** It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'destructive',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useLocalization();
  const { colors } = useAppTheme();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <Card
          role="alertdialog"
          aria-modal
          style={[styles.dialog, { borderColor: colors.outline }]}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, paddingVertical: 64 },
  dialog: { gap: spacing.sm, padding: spacing.xl, borderWidth: 1, borderRadius: radius.sheet },
  message: { marginBottom: spacing.md },
});
