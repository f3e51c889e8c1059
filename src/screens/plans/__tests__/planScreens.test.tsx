import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildId,
  buildPage,
  buildPlan,
  createFakeApi,
  renderScreen,
} from '../../../test-utils';
import { PlanFormScreen } from '../PlanFormScreen';
import { PlansScreen } from '../PlansScreen';

const plan = buildPlan();

function savePlan() {
  return userEvent.press(screen.getByRole('button', { name: /^Save/ }));
}

async function fillNewPlan(duration: string) {
  const context = await renderScreen(PlanFormScreen, {
    api: createFakeApi({ createPlan: plan }),
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Starter');
  fireEvent.changeText(screen.getByLabelText('Duration'), duration);
  fireEvent.changeText(screen.getByLabelText('Price'), '89,5');
  return context;
}

it('lists inactive plans under their own heading', async () => {
  const plans = [
    plan,
    buildPlan({ id: buildId(1), name: 'Summer offer', active: false }),
  ];
  await renderScreen(PlansScreen, {
    api: createFakeApi({ listPlans: buildPage(plans) }),
  });

  expect(
    await screen.findByRole('heading', { name: 'Not on sale' }),
  ).toBeOnTheScreen();
});

it('creates a plan from the typed values', async () => {
  const { api } = await fillNewPlan('10');
  await userEvent.press(screen.getByRole('radio', { name: 'Sessions' }));

  await savePlan();

  await screen.findByText('Plan added');
  expect(api.getRequests('createPlan')[0].body).toMatchObject({
    name: 'Starter',
    type: 'sessions',
    durationValue: 10,
    price: '89.50',
    maxBookingsPerWeek: null,
    active: true,
  });
});

it('rejects more than 120 calendar months', async () => {
  const { api } = await fillNewPlan('121');

  await savePlan();

  expect(
    await screen.findByText('Enter at most 120 months.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('createPlan')).toEqual([]);
});

it('takes a plan off sale', async () => {
  const api = createFakeApi({ listPlans: buildPage([plan]), updatePlan: plan });
  await renderScreen(PlanFormScreen, { api, params: { planId: plan.id } });
  fireEvent(
    await screen.findByRole('switch', { name: 'On sale' }),
    'valueChange',
    false,
  );

  await savePlan();

  await screen.findByText('Plan saved');
  expect(api.getRequests('updatePlan')[0].body).toEqual({
    ...plan,
    active: false,
  });
});
