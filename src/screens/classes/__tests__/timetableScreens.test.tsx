import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildId,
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
import type { Services } from '../../../services';
import { BatchesScreen } from '../batches/BatchesScreen';
import { BatchFormScreen } from '../batches/BatchFormScreen';
import { ClosureFormScreen } from '../closures/ClosureFormScreen';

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

async function pickValue(services: Services, label: string, value: string) {
  await pressButton(new RegExp(`^${label}`));
  const { onConfirm } = jest.mocked(services.dateTimePicker.Dialog as jest.Mock)
    .mock.lastCall[0];
  await act(async () => onConfirm(value));
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('batches', () => {
  it('points out a batch whose trainer is deactivated', async () => {
    await renderScreen(BatchesScreen, {
      api: createFakeApi({
        listBatches: buildPage([buildBatch({ isTrainerActive: false })]),
      }),
    });

    expect(await screen.findByText('Needs a trainer')).toBeOnTheScreen();
  });

  it('creates a batch', async () => {
    const { api, services } = await renderBatchForm(undefined, {
      createBatch: batch,
    });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Spin');
    await pressButton(/^Trainer/);
    fireEvent.press(await screen.findByRole('radio', { name: /Marcus Bell/ }));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Wed' }));
    await pickValue(services, 'Starts at', '18:00');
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
    await pickValue(services, 'Last day', '2027-01-20');

    await pressButton('End after 20 Jan');

    await screen.findByText('Spin ends on 20 Jan');
    expect(api.getRequests('endBatch')[0].body).toEqual({
      endDate: '2027-01-20',
    });
  });
});

describe('closures', () => {
  const period = {
    branchId: TEST_BRANCH.id,
    startDate: '2027-01-18',
    endDate: '2027-01-19',
  };

  async function renderFilledForm(handlers: FakeHandlers) {
    const result = await renderScreen(ClosureFormScreen, {
      api: createFakeApi({
        previewClosure: {
          slotCount: 7,
          bookedMemberCount: 23,
          coveredMemberCount: 180,
        },
        ...handlers,
      }),
    });
    await pickValue(result.services, 'First day', period.startDate);
    await pickValue(result.services, 'Last day', period.endDate);
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Holiday');
    return result;
  }

  it('previews what the dates affect', async () => {
    await renderFilledForm({});

    expect(await screen.findByTestId('closure-preview')).toHaveTextContent(
      /2 days.*cancelled7.*told23/,
    );
  });

  it('saves only after confirmation', async () => {
    const closure = { ...period, reason: 'Holiday', extendsPlans: false };
    const { api } = await renderFilledForm({
      createClosure: { ...closure, id: buildId(1) },
    });
    await pressButton('Close Riverside');
    await screen.findByText(/can’t be undone/);
    expect(api.getRequests('createClosure')).toHaveLength(0);

    await pressButton('Close branch');

    await screen.findByText('Closure saved');
    expect(api.getRequests('createClosure')[0].body).toMatchObject(closure);
  });
});
