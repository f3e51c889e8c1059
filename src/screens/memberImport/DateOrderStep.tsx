import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { DateOrder } from '../../api';
import { RadioCard, Stack } from '../../components';
import { DATE_ORDER_LABELS, describeDateReading } from './dateOrders';
import type { DraftStepProps } from './DraftStepProps';
import { QuestionScreen } from './QuestionScreen';
import { StepHeading } from './StepHeading';

const DATE_ORDERS = Object.keys(DATE_ORDER_LABELS) as DateOrder[];

export function DateOrderStep({
  ambiguousDate,
  onChange,
  ...stepProps
}: DraftStepProps & { ambiguousDate: string }): ReactElement {
  const [dateOrder, setDateOrder] = useState(
    stepProps.draft.report.dateOrder ?? undefined,
  );
  return (
    <QuestionScreen
      {...stepProps}
      title="Check the dates"
      isAnswered={dateOrder !== undefined}
      onSubmit={() => onChange({ dateOrder })}
    >
      <StepHeading
        icon={CalendarDays}
        tone="info"
        title={`Which day is ${ambiguousDate}?`}
        message="Your answer applies to every date in the file."
      />
      <Stack role="radiogroup" aria-label="Date order" gap="sm">
        {DATE_ORDERS.map(order => (
          <RadioCard
            key={order}
            title={describeDateReading(ambiguousDate, order)}
            subtitle={DATE_ORDER_LABELS[order]}
            isSelected={order === dateOrder}
            onPress={() => setDateOrder(order)}
          />
        ))}
      </Stack>
    </QuestionScreen>
  );
}
