/** Neither method rejects. */
export interface BiometricAuthenticator {
  /** True when a face or a fingerprint is enrolled and usable. A passcode alone does not count. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system's prompt, with its passcode fallback. False after a cancel or a failure. */
  authenticateUser(promptTitle: string): Promise<boolean>;
}
