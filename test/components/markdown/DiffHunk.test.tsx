import { render } from '@testing-library/react-native';
import { DiffHunk } from '../../../src/components/markdown/DiffHunk';
import { getTextBlocks } from '../../support/renderedMarkdown';

test.each([
  [
    'numbers removed lines by the old file and other lines by the new file',
    '@@ -8,2 +20,2 @@ function run()\n a\n-b\n+c',
    ['20   a', ' 9 - b', '21 + c'],
  ],
  [
    'shows only the last four lines',
    '@@ -0,0 +1,6 @@\n+a\n+b\n+c\n+d\n+e\n+f',
    ['3 + c', '4 + d', '5 + e', '6 + f'],
  ],
  ['removes the shared indentation', '@@ -1 +1 @@\n-    a\n+      b', ['1 - a', '1 +   b']],
  [
    'omits the marker of a missing newline',
    '@@ -1 +1 @@\r\n-a\r\n\\ No newline at end of file\r\n+b\r\n',
    ['1 - a', '1 + b'],
  ],
  ['renders nothing for a comment on a whole file', '', []],
])('%s', (_name, hunk, expected) => {
  render(<DiffHunk hunk={hunk} />);

  expect(getTextBlocks()).toEqual(expected);
});
