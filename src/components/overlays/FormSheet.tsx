import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'leading' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Resolves to true when the values were saved, which closes the sheet. */
  onSubmit: (values: Output) => Promise<boolean>;
  /** Called once the sheet has left the screen. Unmount it then. */
  onClose: () => void;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
}

/** A form in a sheet that opens when it is mounted, so that each opening starts afresh. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  isDestructive,
  isSubmitDisabled,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const { errors, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(async values => {
    if (await onSubmit(values)) {
      setIsVisible(false);
    }
  });
  return (
    <Sheet
      {...sheetProps}
      isVisible={isVisible}
      errorMessage={errors.root?.message}
      onClose={() => {
        if (!isSubmitting) {
          setIsVisible(false);
        }
      }}
      onHidden={onClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={isSubmitDisabled}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    />
  );
}
