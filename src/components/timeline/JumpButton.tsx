import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, cornerRadius, MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

interface JumpButtonProps {
  newCount: number;
  onPress(): void;
}

export function JumpButton({ newCount, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation('conversation');
  const palette = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: palette.blue }]}>
      <Icon icon={ArrowDown} color="labelOnAccent" size={16} />
      <Label
        variant="footnote"
        color="labelOnAccent"
        weight="semibold"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {t('jump', { count: newCount })}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space[12],
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingHorizontal: space[16],
    borderRadius: cornerRadius.pill,
  },
});
