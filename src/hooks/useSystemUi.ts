import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { SystemUi } from '../types/services/systemUi';

/** The entry point provides it. Without a native window, there is nothing to control. */
export const SystemUiContext = createContext<SystemUi>({
  setAppearance: noop,
  moveScreenReaderFocus: noop,
});

export function useSystemUi(): SystemUi {
  return useContext(SystemUiContext);
}
