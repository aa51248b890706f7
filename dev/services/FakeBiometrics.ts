import type { BiometricAuthenticator } from '../../src/types/services/biometricAuthenticator';
import type { AppStatus } from '../../src/types/services/platform';
import { ObservableValue } from './ObservableValue';

/** `failure` stands for a cancel too, because the app treats both alike. */
export const BIOMETRIC_RESULTS = ['success', 'failure', 'notEnrolled'] as const;

export type BiometricResult = (typeof BIOMETRIC_RESULTS)[number];

export class FakeBiometrics implements BiometricAuthenticator {
  readonly result = new ObservableValue<BiometricResult>('success');
  /** Includes the prompts of the keychain. */
  promptCount = 0;
  /** Runs while a prompt is open. The prompt closes when it resolves. */
  onPrompt: (() => unknown) | null = null;

  constructor(private readonly appStatus: ObservableValue<AppStatus>) {}

  async isEnrolled(): Promise<boolean> {
    return this.result.get() !== 'notEnrolled';
  }

  /** As with Face ID, the app is inactive while the prompt is open. */
  async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    const isEnrolled = await this.isEnrolled();
    if (isEnrolled) {
      this.replaceAppStatus('active', 'inactive');
      await this.onPrompt?.();
      this.replaceAppStatus('inactive', 'active');
    }
    return this.result.get() === 'success';
  }

  private replaceAppStatus(expectedStatus: AppStatus, nextStatus: AppStatus): void {
    if (this.appStatus.get() === expectedStatus) {
      this.appStatus.set(nextStatus);
    }
  }
}
