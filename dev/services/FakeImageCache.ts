import type { ImageCache } from '../../src/types/services/imageCache';

export class FakeImageCache implements ImageCache {
  clearCount = 0;

  async clearImages(): Promise<void> {
    this.clearCount += 1;
  }
}
