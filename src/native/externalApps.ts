import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../services';

export const externalApps: ExternalApps = {
  openDialer: phone => Linking.openURL(`tel:${phone}`),
  openSms(phone, message) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const query = message
      ? `${separator}body=${encodeURIComponent(message)}`
      : '';
    return Linking.openURL(`sms:${phone}${query}`);
  },
  // wa.me opens WhatsApp or WhatsApp Business, and a web page when neither is installed.
  openWhatsApp(phone, message) {
    const query = message ? `?text=${encodeURIComponent(message)}` : '';
    return Linking.openURL(`https://wa.me/${phone.replace('+', '')}${query}`);
  },
  openAppSettings: () => Linking.openSettings(),
};
