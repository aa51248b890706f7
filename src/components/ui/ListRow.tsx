import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { space, type ForegroundColor } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ForegroundColor;
  detail?: string;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a card or a sheet. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  detail,
  value,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Label color={titleColor} weight="semibold">
          {title}
        </Label>
        {detail !== undefined && (
          <Label variant="footnote" color="labelSecondary">
            {detail}
          </Label>
        )}
        {value !== undefined && isFontLarge && <Label color="labelSecondary">{value}</Label>}
      </View>
      <View style={styles.trailing}>
        {value !== undefined && !isFontLarge && (
          <Label color="labelSecondary" style={styles.value}>
            {value}
          </Label>
        )}
        {trailing}
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingHorizontal: space[16],
    paddingVertical: 10,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: space[4] },
  value: { flexShrink: 1, textAlign: 'right' },
});
