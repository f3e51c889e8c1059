import type { ExternalApps, Haptics } from '../../src/services';

export interface RecordedCall {
  method: string;
  args: unknown[];
}

declare global {
  interface Window {
    /** Calls that have no visible effect in a browser, oldest first. */
    recordedCalls?: RecordedCall[];
  }
}

export function recordCall(method: string, ...args: unknown[]): void {
  (window.recordedCalls ??= []).push({ method, args });
  console.info(`[stand-in] ${method}`, ...args);
}

export const haptics: Haptics = {
  trigger: feedback => recordCall('triggerHaptic', feedback),
};

export const externalApps: ExternalApps = {
  openDialer: async phone => recordCall('openDialer', phone),
  openSms: async (phone, message) => recordCall('openSms', phone, message),
  openWhatsApp: async (phone, message) =>
    recordCall('openWhatsApp', phone, message),
  openAppSettings: async () => recordCall('openAppSettings'),
};
