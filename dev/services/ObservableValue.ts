import type { Unsubscribe } from '../../src/types/services/platform';

export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(value));
    }
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
