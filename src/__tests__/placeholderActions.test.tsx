import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { ComponentType } from 'react';
import { api as appApi, MUTABLE_TAGS } from '../api';
import { Button } from '../components';
import { BatchFormScreen } from '../screens/classes/batches/BatchFormScreen';
import { RosterScreen } from '../screens/classes/roster/RosterScreen';
import { DeviceFormScreen } from '../screens/devices/DeviceFormScreen';
import { ChangePlanScreen } from '../screens/memberships/ChangePlanScreen';
import { MembershipScreen } from '../screens/memberships/MembershipScreen';
import { ExportSheet } from '../screens/reports/ExportSheet';
import {
  advanceTime,
  buildId,
  buildMember,
  buildPage,
  buildPlan,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../test-utils';
import type { FakeHandlers } from '../test-utils';
import {
  buildImminentSlot,
  buildRoster,
  buildRosterEntry,
  TEST_TRAINER,
} from '../test-utils/classFixtures';
import {
  buildCancellationPreview,
  buildMembership,
} from '../test-utils/correctionFixtures';
import { buildDevice } from '../test-utils/deviceFixtures';
import { finishAnimations } from '../test-utils/finishAnimations';

const LATENCY_MS = 5000;

function delayReply<Reply>(reply: Reply): () => Promise<Reply> {
  return () =>
    new Promise(resolve => setTimeout(() => resolve(reply), LATENCY_MS));
}

/** Loads `Screen`, invalidates its queries while it is not mounted, and mounts it with `laterHandlers`. */
async function remountInvalidated<Props extends object>(
  Screen: ComponentType<Props>,
  params: object,
  handlers: FakeHandlers,
  laterHandlers: FakeHandlers,
) {
  function ToggledScreen(props: Props) {
    const [isMounted, setIsMounted] = useState(true);
    return (
      <>
        <Button label="Toggle" onPress={() => setIsMounted(!isMounted)} />
        {isMounted && <Screen {...props} route={{ params }} />}
      </>
    );
  }
  const { api, store } = await renderScreen(ToggledScreen, {
    api: createFakeApi(handlers),
  });
  await advanceTime(100);
  await pressButton('Toggle');
  await finishAnimations();
  act(() => {
    store.dispatch(appApi.util.invalidateTags([...MUTABLE_TAGS]));
  });
  api.setHandlers(laterHandlers);
  await pressButton('Toggle');
  await finishAnimations();
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('prefills the device form from the response', async () => {
  const device = buildDevice();
  await remountInvalidated(
    DeviceFormScreen,
    { deviceId: device.id },
    { listDevices: buildPage([device]) },
    { listDevices: delayReply(buildPage([{ ...device, name: 'Side door' }])) },
  );

  await advanceTime(LATENCY_MS);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Side door');
});

it('preselects no trainer from a placeholder', async () => {
  const trainer = {
    ...TEST_TRAINER,
    role: 'trainer' as const,
    branchIds: [TEST_BRANCH.id],
  };
  const otherTrainer = { ...trainer, id: buildId(2), name: 'Lena Fischer' };
  await remountInvalidated(
    BatchFormScreen,
    {},
    { listTrainers: buildPage([trainer]) },
    { listTrainers: delayReply(buildPage([otherTrainer])) },
  );

  await advanceTime(LATENCY_MS);

  expect(screen.getByText('Lena Fischer')).toBeOnTheScreen();
});

it('offers no plan to change to from a placeholder', async () => {
  const plan = buildPlan({ id: buildId(2002), name: 'Quarterly' });

  await remountInvalidated(
    ChangePlanScreen,
    { membership: buildMembership() },
    {
      listPlans: buildPage([plan]),
      previewCancellation: buildCancellationPreview(),
      previewPlanChange: createErrorReply(500, 'internal'),
    },
    { listPlans: delayReply(buildPage([{ ...plan, active: false }])) },
  );

  expect(screen.queryByText('Quarterly')).toBeNull();
});

it('closes the cancellation of a placeholder when another membership replaces it', async () => {
  const membership = buildMembership();
  const replacement = buildMembership({ id: buildId(2) });
  await remountInvalidated(
    MembershipScreen,
    { memberId: membership.memberId },
    {
      getMember: buildMember(),
      listMemberships: buildPage([membership]),
      previewCancellation: buildCancellationPreview(),
    },
    { listMemberships: delayReply(buildPage([replacement])) },
  );
  await pressButton('Cancel plan');
  await screen.findByLabelText('Credit');

  await advanceTime(LATENCY_MS);

  expect(screen.queryByLabelText('Credit')).toBeNull();
});

it('offers no bulk mark on the placeholder of a roster', async () => {
  const slot = buildImminentSlot();
  const roster = buildRoster(slot, [buildRosterEntry(1)]);

  await remountInvalidated(
    RosterScreen,
    { slotId: slot.id },
    { getRoster: roster },
    { getRoster: delayReply(roster) },
  );

  expect(screen.getByText('Aisha Khan')).toBeOnTheScreen();
  expect(screen.queryByText('Mark all present')).toBeNull();
});

it('shows no export total from a placeholder', async () => {
  const filter = { from: '2027-01-01', to: '2027-01-31' };
  const summary = { fileName: 'revenue.csv', rowCount: 5, total: '300.00' };

  await remountInvalidated(
    () => (
      <ExportSheet initialKind="revenue" filter={filter} onClose={jest.fn()} />
    ),
    {},
    { getExportSummary: summary },
    { getExportSummary: delayReply(summary) },
  );

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
