import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPage,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { buildBatch, TEST_TRAINER } from '../../../test-utils/classFixtures';
import { pickDateTime } from '../../../test-utils/pickDateTime';
import { BatchesScreen } from '../batches/BatchesScreen';
import { BatchFormScreen } from '../batches/BatchFormScreen';

const batch = buildBatch();

function renderBatchForm(
  batchId: string | undefined,
  handlers: FakeHandlers = {},
) {
  return renderScreen(BatchFormScreen, {
    params: { batchId },
    api: createFakeApi({
      listTrainers: buildPage([
        {
          ...TEST_TRAINER,
          role: 'trainer' as const,
          branchIds: [TEST_BRANCH.id],
        },
      ]),
      getBatch: batch,
      ...handlers,
    }),
  });
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

it('points out a batch whose trainer is deactivated', async () => {
  await renderScreen(BatchesScreen, {
    api: createFakeApi({
      listBatches: buildPage([buildBatch({ isTrainerActive: false })]),
    }),
  });

  expect(await screen.findByText('Needs a trainer')).toBeOnTheScreen();
});

it('creates a batch for the only trainer', async () => {
  const { api, services } = await renderBatchForm(undefined, {
    createBatch: batch,
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spin');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Wed' }));
  await pickDateTime(services, 'Starts at', '18:00');
  fireEvent.changeText(screen.getByLabelText('Capacity'), '12');

  await pressButton('Save batch');

  await screen.findByText('Batch added to the schedule');
  expect(api.getRequests('createBatch')[0].body).toEqual({
    id: expect.any(String),
    branchId: TEST_BRANCH.id,
    name: 'Spin',
    trainerId: TEST_TRAINER.id,
    weekdays: [3],
    startTime: '18:00',
    durationMin: 60,
    capacity: 12,
    room: null,
  });
});

it('names the class that has the room', async () => {
  await renderBatchForm(batch.id, {
    updateBatch: createErrorReply(409, 'room_clash', { room: 'Yoga' }),
  });

  await pressButton('Save changes');

  expect(
    await screen.findByText('Yoga is in this room at that time.'),
  ).toBeOnTheScreen();
});

it('ends a batch after the chosen day', async () => {
  const { api, services } = await renderBatchForm(batch.id, {
    endBatch: batch,
  });
  await pressButton('End batch');
  await pickDateTime(services, 'Last day', '2027-01-20');

  await pressButton('End after 20 Jan');

  await screen.findByText('Spin ends on 20 Jan');
  expect(api.getRequests('endBatch')[0].body).toEqual({
    endDate: '2027-01-20',
  });
});

it('saves nothing while the removal of a weekday is unconfirmed', async () => {
  const { api } = await renderBatchForm(batch.id);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Wed' }));

  await pressButton('Save changes');

  expect(
    await screen.findByText(/Classes on Wed leave the schedule\./),
  ).toBeOnTheScreen();
  expect(api.getRequests('updateBatch')).toHaveLength(0);
});

it('removes a weekday after confirmation', async () => {
  const { api } = await renderBatchForm(batch.id, { updateBatch: batch });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Wed' }));
  await pressButton('Save changes');

  await pressButton('Remove and save');

  await screen.findByText('Batch saved');
  expect(api.getRequests('updateBatch')[0].body).toMatchObject({
    weekdays: [1],
  });
});
