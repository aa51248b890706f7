import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View, type Text } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { cornerRadius, space, usePalette } from '../../theme';
import { Label } from './Label';
import { SheetRegistryContext } from './SheetHost';

const ANIMATION_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Its content scrolls when it is too tall. */
export function Sheet(props: SheetProps): ReactElement {
  // The portal host adds no keys, so a sheet that replaces another would inherit its scroll offset.
  const panelKey = useId();
  const registerSheet = useContext(SheetRegistryContext);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);
  useBackButton(true, props.onClose);

  return (
    <Portal>
      <SheetPanel key={panelKey} {...props} />
    </Portal>
  );
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { clock, systemUi } = useServices();

  // The control that opened the sheet is now hidden from screen readers.
  const titleRef = useRef<Text>(null);
  useEffect(
    () =>
      clock.startTimer(() => {
        if (titleRef.current) {
          systemUi.moveScreenReaderFocus(titleRef.current);
        }
      }, ANIMATION_DURATION_MS),
    [clock, systemUi],
  );

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(event => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    });

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={styles.container}
      >
        <Animated.View
          style={[styles.panel, { backgroundColor: palette.cardBackground }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.grabber, { backgroundColor: palette.labelSecondary }]} />
              <Label ref={titleRef} role="heading" variant="headline">
                {title}
              </Label>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: insets.bottom + space[16] }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '88%' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
  },
  header: {
    gap: space[12],
    paddingHorizontal: space[16],
    paddingTop: space[8],
    paddingBottom: space[12],
  },
  grabber: { alignSelf: 'center', width: 36, height: 4, borderRadius: cornerRadius.pill },
});
