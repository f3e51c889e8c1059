import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { ImportOptions } from '../../api';
import { useDiscardGuard } from '../../components';
import { ColumnsStep } from './ColumnsStep';
import { DateOrderStep } from './DateOrderStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useMemberImport } from './useMemberImport';

type EditedSetting = 'columns' | 'dateOrder';

export function MemberImportScreen(): ReactElement {
  const flow = useMemberImport();
  const { draft, progress, errorMessage } = flow;
  const [editedSetting, setEditedSetting] = useState<EditedSetting | null>(
    null,
  );
  // Back, by the header, a gesture or Android's button, first returns to the preview.
  usePreventRemove(editedSetting !== null, () => setEditedSetting(null));
  const hasCorrections = draft?.options.mapping !== undefined && !draft.isSaved;
  const guard = useDiscardGuard(
    hasCorrections && editedSetting === null && !progress,
  );

  async function applyOptions(changes: Partial<ImportOptions>): Promise<void> {
    if (await flow.changeOptions(changes)) {
      setEditedSetting(null);
    }
  }

  function renderStep(): ReactElement {
    if (progress && (draft === null || !progress.isDryRun)) {
      return <ProgressStep progress={progress} />;
    }
    if (draft === null) {
      return (
        <FileStep errorMessage={errorMessage} onChooseFile={flow.chooseFile} />
      );
    }
    if (draft.isSaved) {
      return <ResultStep report={draft.report} />;
    }

    const { hasRequiredFields, ambiguousDate, dateOrder, sheetName } =
      draft.report;
    const stepProps = {
      draft,
      errorMessage,
      isUpdating: progress !== null,
      onChange: applyOptions,
    };
    if (editedSetting === 'columns' || !hasRequiredFields) {
      return <ColumnsStep key={sheetName} {...stepProps} />;
    }
    if (ambiguousDate && (editedSetting === 'dateOrder' || !dateOrder)) {
      return <DateOrderStep {...stepProps} ambiguousDate={ambiguousDate} />;
    }
    return (
      <PreviewStep
        {...stepProps}
        onEditColumns={() => setEditedSetting('columns')}
        onEditDateOrder={() => setEditedSetting('dateOrder')}
        onChooseFile={flow.chooseFile}
        onSave={flow.saveMembers}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {guard.sheet}
    </>
  );
}
