import { AccessibilityInfo, Appearance } from 'react-native';
import type { SystemUi } from '../../types/services/systemUi';

export const systemUi: SystemUi = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  moveScreenReaderFocus: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  announceMessage: message => AccessibilityInfo.announceForAccessibility(message),
};
