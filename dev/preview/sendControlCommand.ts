export type ControlCommand =
  | 'status'
  | 'new-activity'
  | 'add-threads'
  | 'expire-token'
  | 'rate-limit'
  | 'server-error'
  | 'advance-clock'
  | 'reset';

export interface ServerStatus {
  /** Changes when the fake server starts or is reset. */
  serverId: string;
  time: number;
}

/** `amount` is the thread count of `add-threads`, or the milliseconds of `advance-clock`. */
export async function sendControlCommand(
  command: ControlCommand,
  amount: number = 0,
): Promise<ServerStatus> {
  const response = await fetch(`/control/${command}?amount=${amount}`, { method: 'POST' });
  return response.json();
}
