/** Opens other apps. `phone` is in E.164 format. A method rejects when no app handles the request. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  openSms(phone: string, message?: string): Promise<void>;
  openWhatsApp(phone: string, message?: string): Promise<void>;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
}
