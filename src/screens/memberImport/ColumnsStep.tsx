import { useState } from 'react';
import type { ReactElement } from 'react';
import type { ImportField } from '../../api';
import {
  Banner,
  ListGroup,
  ListRow,
  OptionPickerSheet,
  Pill,
  Text,
} from '../../components';
import type { Option } from '../../components';
import type { DraftStepProps } from './DraftStepProps';
import {
  assignField,
  FIELD_LABELS,
  getColumnTitle,
  listMissingFields,
} from './importFields';
import { QuestionScreen } from './QuestionScreen';
import { SheetRow } from './SheetRow';

const SKIP_LABEL = 'Not imported';
const FIELD_OPTIONS: Option<ImportField | null>[] = [
  { value: null, label: SKIP_LABEL },
  ...Object.entries(FIELD_LABELS).map(([value, label]) => ({
    value: value as ImportField,
    label,
  })),
];

export function ColumnsStep({
  onChange,
  ...stepProps
}: DraftStepProps): ReactElement {
  const { draft } = stepProps;
  const { columns, sheetNames } = draft.report;
  const [mapping, setMapping] = useState(columns.map(({ field }) => field));
  // The index outlives `isOpen`, so that the sheet keeps its title while it closes.
  const [picker, setPicker] = useState({ index: 0, isOpen: false });
  const missingFields = listMissingFields(mapping);

  return (
    <QuestionScreen
      {...stepProps}
      title="Match the columns"
      isAnswered={missingFields.length === 0}
      onSubmit={() => onChange({ mapping })}
    >
      {missingFields.length > 0 ? (
        <Banner
          message={`Tap the column that has the ${missingFields.join(
            ', then the ',
          )}`}
          detail="Every member needs a name and a phone number."
        />
      ) : (
        <Text color="textMuted">Tap a column to change what it holds.</Text>
      )}
      {sheetNames.length > 1 && (
        <ListGroup>
          <SheetRow draft={draft} onChange={onChange} />
        </ListGroup>
      )}
      <ListGroup>
        {columns.map((column, index) => {
          const field = mapping[index];
          const isBlank = column.header === '' && column.sample === '';
          return isBlank ? null : (
            <ListRow
              key={index}
              title={getColumnTitle(column, index)}
              subtitle={column.sample || 'No values'}
              subtitleLineCount={1}
              trailing={
                <Pill
                  label={field ? FIELD_LABELS[field] : SKIP_LABEL}
                  tone={field ? 'accent' : 'neutral'}
                />
              }
              hasChevron
              onPress={() => setPicker({ index, isOpen: true })}
            />
          );
        })}
      </ListGroup>
      <OptionPickerSheet
        isVisible={picker.isOpen}
        onClose={() => setPicker({ ...picker, isOpen: false })}
        title={getColumnTitle(columns[picker.index], picker.index)}
        options={FIELD_OPTIONS}
        value={mapping[picker.index]}
        onSelect={field =>
          setMapping(assignField(mapping, picker.index, field))
        }
      />
    </QuestionScreen>
  );
}
