import { Parser } from 'htmlparser2';
import { SUPPORTED_TAGS } from './htmlTags';
import { replaceRanges, type TextRange } from './replaceRanges';

/**
 * Removes the start tags that are not in `SUPPORTED_TAGS`; `parseHtml` then ignores their end tags.
 * XML mode has no raw text elements. In HTML mode, a `<title>` or `<script>` in prose would turn the
 * remaining markup into text.
 */
export function removeUnsupportedTags(html: string): string {
  const ranges: TextRange[] = [];
  const parser = new Parser(
    {
      onopentag(tagName) {
        // XML mode also reports text such as `<78%>`, which is not a tag in HTML.
        if (!SUPPORTED_TAGS.has(tagName) && /^[a-z]/.test(tagName)) {
          ranges.push({ start: parser.startIndex, end: parser.endIndex + 1 });
        }
      },
    },
    { xmlMode: true, lowerCaseTags: true, decodeEntities: false },
  );
  parser.end(html);
  return replaceRanges(html, ranges, () => '');
}
