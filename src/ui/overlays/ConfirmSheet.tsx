import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { Sheet } from './Sheet';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** The content of a Sheet that asks before an action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  variant = 'destructive',
  isBusy,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="muted" style={styles.message}>
        {message}
      </Text>
      <Button label={confirmLabel} variant={variant} isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

interface ConfirmSheetProps extends ConfirmationProps {
  isVisible: boolean;
  title: string;
}

export function ConfirmSheet({
  isVisible,
  title,
  ...confirmation
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
