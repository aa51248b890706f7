import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../../hooks/useToastClearance';
import { usePalette } from '../../theme';
import type { Notification } from '../../types/notification';
import { Hairline } from '../ui/Hairline';
import { getAvailableToggles, type ToggleName } from './availableToggles';
import { ToggleButton } from './ToggleButton';
import { useToggleRequests } from './useToggleRequests';

interface ToggleBarProps {
  notifications: Notification[];
  /** Runs just before a toggle is applied. */
  onToggle(name: ToggleName): void;
}

/** A bottom bar with the four toggles. */
export function ToggleBar({ notifications, onToggle }: ToggleBarProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { requestToggle, snoozeSheet } = useToggleRequests(onToggle);
  useToastClearance();
  return (
    <View style={{ backgroundColor: palette.cardBackground, paddingBottom: insets.bottom }}>
      <Hairline />
      <View role="toolbar" style={styles.buttons}>
        {Object.entries(getAvailableToggles(notifications)).map(([key, name]) => (
          <ToggleButton
            key={key}
            name={name}
            onPress={() =>
              requestToggle(
                notifications.map(({ id }) => id),
                name,
              )
            }
          />
        ))}
      </View>
      {snoozeSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
