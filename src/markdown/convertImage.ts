import { findChildren, type HtmlElement } from './htmlTree';
import { createLeaf, type MarkdownNode } from './nodes';

const MAX_TRACKING_PIXEL_SIZE = 1;

/** Returns no node for a tracking pixel or an `<img>` without a source. */
export function convertImage({ attributes }: HtmlElement, href?: string): MarkdownNode[] {
  const src = attributes.src?.trim();
  const width = parsePixels(attributes.width);
  const height = parsePixels(attributes.height);
  if (!src || [width, height].some(size => size !== undefined && size <= MAX_TRACKING_PIXEL_SIZE)) {
    return [];
  }
  const image = { src, alt: attributes.alt?.trim() ?? '', width, height };
  return [createLeaf('image', '', { image, href })];
}

/** Adds the dark theme `<source>` of `picture` to the images in `content`. */
export function applyDarkSource(picture: HtmlElement, content: MarkdownNode[]): MarkdownNode[] {
  const darkSource = findChildren(picture, 'source').find(source =>
    source.attributes.media?.includes('dark'),
  );
  const darkSrc = darkSource?.attributes.srcset?.trim().split(/,?\s/)[0];
  return content.map(node => {
    const { image, href } = node.attributes;
    return image ? createLeaf('image', '', { image: { ...image, darkSrc }, href }) : node;
  });
}

/** Undefined for a relative size such as `100%` or `auto`. */
function parsePixels(size: string = ''): number | undefined {
  const pixels = parseFloat(size);
  return Number.isFinite(pixels) && !size.includes('%') && !size.includes('em')
    ? pixels
    : undefined;
}
