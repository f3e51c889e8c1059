import { Linking, Platform } from 'react-native';
import { externalApps } from '../externalApps';

const PHONE = '+14155550132';

afterEach(() => jest.restoreAllMocks());

it('opens the dialer with the number', async () => {
  await externalApps.openDialer(PHONE);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+14155550132');
});

it.each([
  ['ios', 'sms:+14155550132&body=Dues%20%26%20plan'],
  ['android', 'sms:+14155550132?body=Dues%20%26%20plan'],
] as const)('encodes the SMS body on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await externalApps.openSms(PHONE, 'Dues & plan');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens WhatsApp with a digits-only number', async () => {
  await externalApps.openWhatsApp(PHONE, '₹600 due');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://wa.me/14155550132?text=%E2%82%B9600%20due',
  );
});
