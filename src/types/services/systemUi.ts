import type { HostInstance } from 'react-native';
import type { Settings } from '../settings';

/** The parts of the interface that the operating system owns. */
export interface SystemUi {
  /** Applies to scroll indicators, text selection menus and Android's navigation bar. */
  setAppearance(appearance: Settings['appearance']): void;
  moveScreenReaderFocus(element: HostInstance): void;
  /** Makes the screen reader speak `message`. */
  announceMessage(message: string): void;
}
