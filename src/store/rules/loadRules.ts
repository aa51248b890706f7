import type { AppThunk } from '../types';

export function loadRules(): AppThunk {
  return async () => undefined;
}
