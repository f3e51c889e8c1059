import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import {
  buildGym,
  buildUser,
  createErrorReply,
  createFakeApi,
  pressButton,
  renderScreen,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { GymDetailsScreen } from '../GymDetailsScreen';
import { ReceiptSettingsScreen } from '../ReceiptSettingsScreen';
import { TimingSettingsScreen } from '../TimingSettingsScreen';

const SETTINGS = {
  gym: buildGym({ taxRate: '5.00' }),
  nextReceiptNumber: 42,
  isLocaleFixed: true,
};

async function renderForm(
  component: ComponentType,
  updateGymSettings: FakeHandlers['updateGymSettings'] = SETTINGS,
) {
  const api = createFakeApi({
    getMe: buildUser(),
    getGymSettings: SETTINGS,
    updateGymSettings,
  });
  await renderScreen(component, { api });
  await screen.findByRole('button', { name: 'Save changes' });
  return () => api.getRequests('updateGymSettings').map(({ body }) => body);
}

async function saveField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save changes');
}

it('sends only the edited setting', async () => {
  const getBodies = await renderForm(TimingSettingsScreen);

  await saveField('Cancellation cut-off', '0');

  expect(getBodies()).toEqual([{ cancelCutoffHours: 0 }]);
});

it('clears the tax rate when its field is emptied', async () => {
  const getBodies = await renderForm(ReceiptSettingsScreen);

  await saveField('Tax rate', '');

  expect(getBodies()).toEqual([{ taxRate: null }]);
});

it('refuses a tax rate above 100', async () => {
  const getBodies = await renderForm(ReceiptSettingsScreen);

  await saveField('Tax rate', '101');

  expect(screen.getByText(/Enter a rate from 0 to 100/)).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

it('raises the receipt number only after confirmation', async () => {
  const getBodies = await renderForm(ReceiptSettingsScreen);

  await saveField('Next number', '500');
  expect(await screen.findByText('Skip to IRON-000500?')).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
  await pressButton('Raise the number');

  expect(getBodies()).toEqual([{ nextReceiptNumber: 500 }]);
});

it('explains a refused receipt number beside its field', async () => {
  await renderForm(
    ReceiptSettingsScreen,
    createErrorReply(422, 'invalid_field', { nextReceiptNumber: 'too low' }),
  );

  await saveField('Next number', '7');

  expect(
    await screen.findByText('The number can only go up.'),
  ).toBeOnTheScreen();
});

it('disables the region once it is fixed', async () => {
  await renderForm(GymDetailsScreen);

  expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
});
