import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../../theme';

interface AvatarProps {
  name: string;
  url: string | null;
  size: number;
}

/** The initial of `name` shows until the image has loaded, and when there is no image. */
export function Avatar({ name, url, size }: AvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: palette.switchTrack },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size / 2, color: palette.labelPrimary }]}
      >
        {name.charAt(0).toUpperCase()}
      </Text>
      {url !== null && <Image source={url} recyclingKey={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  initial: { fontWeight: '700' },
});
