import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import type { DraftStepProps } from './DraftStepProps';
import { PickerRow } from './PickerRow';

/** Chooses the sheet of a workbook. The corrections made for another sheet are dropped. */
export function SheetRow({
  draft: { report },
  onChange,
}: Pick<DraftStepProps, 'draft' | 'onChange'>): ReactElement {
  return (
    <PickerRow
      icon={Layers}
      title="Sheet"
      options={report.sheetNames.map(name => ({ value: name, label: name }))}
      value={report.sheetName}
      onSelect={sheetName =>
        onChange({ sheetName, mapping: undefined, dateOrder: undefined })
      }
    />
  );
}
