import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildId,
  createFakeApi,
  pressButton,
  renderScreen,
  TEST_BRANCH,
  TEST_NOW,
} from '../../../test-utils';
import { pickDateTime } from '../../../test-utils/pickDateTime';
import { ClosureFormScreen } from '../closures/ClosureFormScreen';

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
