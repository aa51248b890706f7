import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { Touchable } from '../ui/Touchable';

interface Size {
  width: number;
  height: number;
}

const DEFAULT_SIZE: Size = { width: 2 * MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
const MAX_HEIGHT = 640;

interface ScaledImageProps {
  url: string;
  name: string;
  /** The `width` and `height` attributes. */
  statedSize: Partial<Size>;
  onPress(): void;
  onError(): void;
}

/** An image at its stated or natural size, scaled down to fit the available width. */
export function ScaledImage({
  url,
  name,
  statedSize,
  onPress,
  onError,
}: ScaledImageProps): ReactElement {
  const palette = usePalette();
  const [naturalSize, setNaturalSize] = useState<Size>();
  return (
    <Touchable
      role="link"
      aria-label={name}
      hitSlop={space[12]}
      onPress={onPress}
      style={[
        styles.frame,
        { width: getDisplayWidth(statedSize, naturalSize) },
        !naturalSize && { backgroundColor: palette.controlBackground },
      ]}
    >
      <Image
        testID="markdown-image"
        source={url}
        contentFit="contain"
        // A disk cache would keep the images of private conversations after a disconnect.
        cachePolicy="memory"
        onLoad={event => setNaturalSize(event.source)}
        onError={onError}
        style={[styles.image, { aspectRatio: getAspectRatio(naturalSize ?? statedSize) }]}
      />
    </Touchable>
  );
}

function getAspectRatio({ width, height }: Partial<Size>): number {
  return width && height ? width / height : DEFAULT_SIZE.width / DEFAULT_SIZE.height;
}

function getDisplayWidth(statedSize: Partial<Size>, naturalSize?: Size): number {
  const aspectRatio = getAspectRatio(naturalSize ?? statedSize);
  const height = statedSize.height || naturalSize?.height || DEFAULT_SIZE.height;
  return Math.min(statedSize.width ?? height * aspectRatio, MAX_HEIGHT * aspectRatio);
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  image: { width: '100%' },
});
