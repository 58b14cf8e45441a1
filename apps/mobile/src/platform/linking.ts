/** Each method rejects when no installed app handles the request. */
export interface Linking {
  openDirections(address: string): Promise<void>;
  openPhoneCall(phoneNumber: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
