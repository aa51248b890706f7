import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  cornerRadius,
  MIN_TOUCH_SIZE,
  MONOSPACE_FONT,
  space,
  typography,
  usePalette,
} from '../../theme';
import { Icon } from './Icon';
import { Label } from './Label';

interface LabeledInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** Uses the code font, and turns off autocorrection, capitalization and spell checking. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

export function LabeledInput({
  label,
  errorMessage,
  isCode,
  style,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.green : palette.separator;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Label variant="footnote" weight="semibold" color="labelSecondary">
        {label}
      </Label>
      <TextInput
        aria-label={label}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.labelSecondary}
        // iOS does not move a multiline field above the keyboard if the field scrolls itself.
        {...(inputProps.multiline && { scrollEnabled: false })}
        {...(isCode && CODE_INPUT_PROPS)}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isCode && styles.code,
          inputProps.multiline && styles.multiline,
          {
            color: palette.labelPrimary,
            backgroundColor: palette.controlBackground,
            borderColor: errorMessage ? palette.red : validBorderColor,
          },
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <View accessible role="alert" style={styles.error}>
          <Icon icon={CircleAlert} color="red" size={16} />
          <Label variant="footnote" color="red" style={styles.errorMessage}>
            {errorMessage}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space[12],
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
    fontSize: typography.body.fontSize,
  },
  code: { fontFamily: MONOSPACE_FONT },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorMessage: { flex: 1 },
});
