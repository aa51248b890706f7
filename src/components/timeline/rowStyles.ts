import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, space } from '../../theme';

const CARD_PADDING = 14;

/** The layout that the description, the posts and the thread headers share. */
export const rowStyles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  body: { paddingHorizontal: CARD_PADDING, paddingBottom: space[12] },
});
