import { Image } from 'expo-image';
import type { ImageCache } from '../../types/services/imageCache';

export const imageCache: ImageCache = {
  async clearImages() {
    // On Android, both calls resolve with false while the app has no activity.
    const results = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    if (results.includes(false)) {
      throw new Error(`expo-image did not clear its memory and disk caches; results=${results}.`);
    }
  },
};
