import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BAR_FONT_SCALE_LIMIT,
  cornerRadius,
  getTint,
  MIN_TOUCH_SIZE,
  space,
  usePalette,
} from '../../theme';
import { Icon, type IconAppearance } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface BannerProps extends IconAppearance {
  message: string;
  /** The name of the action, or a second fact when there is no `onPress`. */
  trailingText?: string;
  onPress?(): void;
}

export function Banner({ icon, color, message, trailingText, onPress }: BannerProps): ReactElement {
  const palette = usePalette();
  const style = [styles.banner, { backgroundColor: getTint(palette, color) }];
  const textProps = {
    variant: 'footnote',
    color,
    weight: 'semibold',
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  } as const;
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <Label {...textProps} style={styles.message}>
        {message}
      </Label>
      {trailingText !== undefined && (
        <Label {...textProps} style={styles.trailingText}>
          {trailingText}
        </Label>
      )}
      {onPress && trailingText === undefined && <Icon icon={ChevronRight} color={color} />}
    </>
  );
  return onPress ? (
    <Touchable aria-live="polite" onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderRadius: cornerRadius.card,
  },
  message: { flex: 1 },
  trailingText: { maxWidth: '40%', textAlign: 'right' },
});
