import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeDevice } from '../services/FakeDevice';
import { BiometricControl } from './BiometricControl';
import { DeliveredNotifications } from './DeliveredNotifications';
import { sendControlCommand, type ControlCommand } from './sendControlCommand';

const CLOCK_STEPS = [
  { label: '5 minutes', durationMs: 5 * 60_000 },
  { label: '1 hour', durationMs: 3_600_000 },
  { label: '1 day', durationMs: 24 * 3_600_000 },
];

interface PreviewControlsProps {
  device: FakeDevice;
  /** Stands in for pull-to-refresh, which react-native-web does not implement. */
  onRefresh(): void;
}

export function PreviewControls({ device, onRefresh }: PreviewControlsProps): ReactElement {
  const isOnline = useSyncExternalStore(device.isOnline.subscribe, device.isOnline.get);
  const appStatus = useSyncExternalStore(device.appStatus.subscribe, device.appStatus.get);

  async function changeServer(command: ControlCommand, amount?: number): Promise<void> {
    await sendControlCommand(command, amount);
    if (isOnline && appStatus === 'active') {
      onRefresh();
    }
  }

  async function advanceClock(durationMs: number): Promise<void> {
    await sendControlCommand('advance-clock', durationMs);
    device.platform.clock.advance(durationMs);
  }

  /** The system runs the task no sooner than 15 minutes after the last run. */
  async function runBackgroundTask(): Promise<void> {
    await advanceClock(15 * 60_000);
    await device.backgroundScheduler.runRegisteredTask();
  }

  async function resetPreview(): Promise<void> {
    await sendControlCommand('reset');
    location.reload();
  }

  return (
    <>
      <h2>GitHub</h2>
      <button onClick={() => changeServer('new-activity')}>New activity</button>
      <button onClick={() => changeServer('add-threads', 400)}>Add 400 threads</button>
      <button onClick={() => changeServer('expire-token')}>Expire token</button>
      <button onClick={() => changeServer('rate-limit')}>Rate limit</button>
      <button onClick={() => changeServer('server-error')}>Server error</button>
      <h2>Phone</h2>
      <button onClick={onRefresh}>Pull to refresh</button>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={() => device.isOnline.set(!isOnline)}
        />
      </label>
      <label>
        Background
        <input
          type="checkbox"
          checked={appStatus === 'background'}
          onChange={event => device.appStatus.set(event.target.checked ? 'background' : 'active')}
        />
      </label>
      <button onClick={runBackgroundTask}>Run background task</button>
      <BiometricControl biometrics={device.biometrics} />
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <button key={label} onClick={() => advanceClock(durationMs)}>
          Advance clock {label}
        </button>
      ))}
      <button onClick={resetPreview}>Reset</button>
      <DeliveredNotifications device={device} />
    </>
  );
}
