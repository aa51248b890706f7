import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cornerRadius, usePalette } from '../../theme';
import { Hairline } from './Hairline';

interface InsetCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded card with a hairline between its children. */
export function InsetCard({ children, style }: InsetCardProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.cardBackground }, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Hairline />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: cornerRadius.card, overflow: 'hidden' },
});
