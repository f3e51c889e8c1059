import { fireEvent, screen } from '@testing-library/react-native';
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
import { pickDateTime } from '../../../test-utils/pickDateTime';
import { ClosureFormScreen } from '../closures/ClosureFormScreen';
import { ClosuresScreen } from '../closures/ClosuresScreen';

const CLOSURE = {
  id: buildId(1),
  branchId: TEST_BRANCH.id,
  startDate: '2027-01-18',
  endDate: '2027-01-19',
  reason: 'Holiday',
  extendsPlans: false,
};

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('ClosureFormScreen', () => {
  async function renderFilledForm(endDate?: string) {
    const result = await renderScreen(ClosureFormScreen, {
      api: createFakeApi({
        previewClosure: {
          slotCount: 7,
          bookedMemberCount: 23,
          coveredMemberCount: 180,
        },
        createClosure: CLOSURE,
      }),
    });
    await pickDateTime(result.services, 'First day', CLOSURE.startDate);
    if (endDate) {
      await pickDateTime(result.services, 'Last day', endDate);
    }
    fireEvent.changeText(screen.getByLabelText('Reason'), CLOSURE.reason);
    return result;
  }

  it('previews what the dates affect', async () => {
    await renderFilledForm(CLOSURE.endDate);

    expect(await screen.findByText('2 days')).toBeOnTheScreen();
    expect(screen.getByTestId('closure-preview')).toHaveTextContent(
      /cancelled7.*told23/,
    );
  });

  it('saves nothing before confirmation', async () => {
    const { api } = await renderFilledForm(CLOSURE.endDate);

    await pressButton('Close Riverside');

    expect(await screen.findByText('Close Riverside?')).toBeOnTheScreen();
    expect(api.getRequests('createClosure')).toHaveLength(0);
  });

  it.each([
    ['2027-01-19', '2027-01-19'],
    [undefined, CLOSURE.startDate],
  ])('saves the last day %s as %s', async (endDate, expectedEndDate) => {
    const { api } = await renderFilledForm(endDate);
    await pressButton('Close Riverside');

    await pressButton('Close branch');

    await screen.findByText('Closure saved');
    expect(api.getRequests('createClosure')[0].body).toEqual({
      ...CLOSURE,
      id: expect.any(String),
      endDate: expectedEndDate,
    });
  });
});

describe('ClosuresScreen', () => {
  async function openReopenSheet(handlers: FakeHandlers) {
    const result = await renderScreen(ClosuresScreen, {
      api: createFakeApi({ listClosures: buildPage([CLOSURE]), ...handlers }),
    });
    await pressButton(/^Reopen 1?\d Jan/);
    return result;
  }

  it('reopens the branch after confirmation', async () => {
    const { api } = await openReopenSheet({ reopenClosure: CLOSURE });

    await pressButton('Reopen branch');

    await screen.findByText('The classes are back on the schedule');
    expect(api.getRequests('reopenClosure')[0].url).toContain(CLOSURE.id);
  });

  it('describes only the days from today of a closure that has begun', async () => {
    await openReopenSheet({
      listClosures: buildPage([{ ...CLOSURE, startDate: '2027-01-09' }]),
    });

    expect(
      await screen.findByText(/^Classes return for 11 Jan – 19 Jan 2027/),
    ).toBeOnTheScreen();
  });

  it('names the class that prevents reopening', async () => {
    await openReopenSheet({
      reopenClosure: createErrorReply(409, 'trainer_clash', {
        trainerId: 'Yoga',
      }),
    });

    await pressButton('Reopen branch');

    expect(await screen.findByText(/clashes with Yoga/)).toBeOnTheScreen();
  });
});
