import type { ReactElement, ReactNode } from 'react';
import { Button, FormScreen, ScreenHeader } from '../../components';
import type { DraftStepProps } from './DraftStepProps';

interface QuestionScreenProps extends Omit<DraftStepProps, 'onChange'> {
  title: string;
  isAnswered: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a step that asks how to read the file. */
export function QuestionScreen({
  draft,
  errorMessage,
  isUpdating,
  title,
  isAnswered,
  onSubmit,
  children,
}: QuestionScreenProps): ReactElement {
  return (
    <FormScreen
      header={<ScreenHeader title={title} subtitle={draft.document.fileName} />}
      errorMessage={errorMessage}
      footer={
        <Button
          label="Show preview"
          isLoading={isUpdating}
          isDisabled={!isAnswered}
          onPress={onSubmit}
        />
      }
    >
      {children}
    </FormScreen>
  );
}
