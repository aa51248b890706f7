import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, space } from '../../theme';
import { Hairline } from './Hairline';
import { IconButton } from './IconButton';
import { Label } from './Label';

interface NavigationBarProps {
  title: string;
  /** One TextButton, or up to two IconButtons. */
  children?: ReactNode;
}

export function NavigationBar({ title, children }: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides keep the title centered.
  const sideStyle = [styles.side, children !== undefined && styles.wideSide];
  return (
    <>
      <View style={styles.bar}>
        <View style={sideStyle}>
          <IconButton
            icon={ChevronLeft}
            label={t('back')}
            color="labelPrimary"
            onPress={() => navigation.goBack()}
          />
        </View>
        <Label
          role="heading"
          variant="headline"
          isCentered
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </Label>
        <View style={[sideStyle, styles.actions]}>{children}</View>
      </View>
      <Hairline />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space[8] },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  wideSide: { minWidth: 2 * MIN_TOUCH_SIZE - space[8] },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
