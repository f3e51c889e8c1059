import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'onHidden' | 'title' | 'errorMessage' | 'children'
> {
  message?: string;
  /** An `Avatar` or `IconHalo` above the title. */
  illustration?: ReactNode;
  confirmLabel: string;
  /** Does not close the sheet, so that a failure can be shown in it. */
  onConfirm: () => void;
  cancelLabel?: string;
  /** The action of the second button. Defaults to `onClose`. */
  onCancel?: () => void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and keeps the sheet open. */
  isLoading?: boolean;
  footnote?: string;
}

/** A decision between two actions. `children` are drawn between the message and the buttons. */
export function ConfirmSheet({
  message,
  illustration,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive,
  isLoading,
  footnote,
  children,
  onClose,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      hasHeader={false}
      onClose={() => {
        if (!isLoading) {
          onClose();
        }
      }}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel ?? onClose}
          />
          {footnote ? (
            <Text variant="caption" color="textMuted" align="center">
              {footnote}
            </Text>
          ) : null}
        </>
      }
    >
      <Stack align="center" style={styles.summary}>
        {illustration}
        <Stack gap="xs" style={styles.texts}>
          <Text role="heading" variant="title" align="center">
            {sheetProps.title}
          </Text>
          {message ? (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
  texts: { alignSelf: 'stretch' },
});
