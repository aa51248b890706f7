export interface ImageCache {
  /** Deletes the cached avatars and Markdown images from memory and disk. */
  clearImages(): Promise<void>;
}
