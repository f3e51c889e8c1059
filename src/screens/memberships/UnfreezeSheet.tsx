import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  usePreviewUnfreezeQuery,
  useUnfreezeMembershipMutation,
} from '../../api';
import type { Freeze } from '../../api';
import { FormSheet, IconTile, KeyValueRow } from '../../components';
import { countDaysBetween, formatCount, useFormatters } from '../../utils';
import { useSaveOnce } from '../payments/useSaveOnce';
import { EndDateRows } from './EndDateRows';
import { PreviewCard } from './PreviewCard';

/** Ends a current freeze, or removes a future one. */
export function UnfreezeSheet({
  freeze,
  onClose,
}: {
  freeze: Freeze;
  onClose: () => void;
}): ReactElement {
  const { formatDateRange, getToday } = useFormatters();
  const { id: freezeId, membershipId } = freeze;
  const query = usePreviewUnfreezeQuery({
    id: membershipId,
    unfreezePreviewRequest: { freezeId },
  });
  const [unfreezeMembership] = useUnfreezeMembershipMutation();
  const form = useForm();
  const saveOnce = useSaveOnce(form);
  const hasStarted = freeze.startDate <= getToday();

  return (
    <FormSheet
      title={hasStarted ? 'End the freeze early' : 'Remove the freeze'}
      subtitle={formatDateRange(freeze.startDate, freeze.endDate)}
      leading={<IconTile icon={Sun} tone="warning" />}
      form={form}
      submitLabel={hasStarted ? 'Unfreeze from today' : 'Remove freeze'}
      isSubmitDisabled={!query.currentData}
      onSubmit={() =>
        saveOnce(
          id =>
            unfreezeMembership({
              id: membershipId,
              unfreezeRequest: { id, freezeId },
            }),
          hasStarted ? 'Unfrozen from today' : 'Freeze removed',
        )
      }
      onClose={onClose}
    >
      <PreviewCard query={query}>
        {preview => (
          <>
            <KeyValueRow
              label="Taken back"
              value={formatCount(
                countDaysBetween(preview.firstDate, preview.lastDate) + 1,
                'unused day',
              )}
            />
            <EndDateRows
              preview={{
                ...preview,
                removedFreezes: preview.removedFreezes.filter(
                  ({ id }) => id !== freezeId,
                ),
              }}
            />
          </>
        )}
      </PreviewCard>
    </FormSheet>
  );
}
