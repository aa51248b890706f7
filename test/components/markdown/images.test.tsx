import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../support/environment';
import { getTextBlocks, renderMarkdown, replaceSource } from '../../support/renderedMarkdown';

const GITHUB_IMAGE_URL = 'https://github.com/user-attachments/assets/1f0c';
const BADGE_URL = 'https://badges.example/score.svg';

function getRequestedUrls() {
  return screen.queryAllByTestId('markdown-image').map(image => image.props.source[0].uri);
}

function pressPlaceholder() {
  fireEvent.press(screen.getByRole('button', { name: 'Load image “Score” from badges.example' }));
}

function fireImageEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('markdown-image'), eventName, { nativeEvent });
}

test.each([
  [GITHUB_IMAGE_URL, GITHUB_IMAGE_URL],
  [
    'HTTPS://User-Images.GitHubUserContent.com/1.png',
    'https://user-images.githubusercontent.com/1.png',
  ],
  ['/user-attachments/assets/1f0c', GITHUB_IMAGE_URL],
])('loads %s without a tap', (src, expectedUrl) => {
  renderMarkdown(`![](${src})`);

  expect(getRequestedUrls()).toEqual([expectedUrl]);
});

test.each([
  BADGE_URL,
  'http://github.com/a.png',
  'https://github.com@tracker.example/a.png',
  'https://github.com:443@tracker.example/a.png',
  'https://github.com.tracker.example/a.png',
  'https://tracker.example/https://github.com/a.png',
  'https://tracker.example\\@github.com/a.png',
  'https://tracker.example\\.github.com/a.png',
  '//tracker.example/a.png',
  '/\\tracker.example/a.png',
])('waits for a tap before loading %s', src => {
  renderMarkdown(`<img src="${src}">`);

  expect(screen.getByRole('button', { name: /^Load image from / })).toBeOnTheScreen();
  expect(getRequestedUrls()).toEqual([]);
});

test('loads only the image that was tapped', () => {
  renderMarkdown(`![Score](${BADGE_URL}) ![Age](https://badges.example/age.svg)`);

  pressPlaceholder();

  expect(getRequestedUrls()).toEqual([BADGE_URL]);
});

test('waits for a new tap when a recycled row receives another body', () => {
  renderMarkdown(`![Score](${BADGE_URL}) one`);
  pressPlaceholder();

  replaceSource(`![Score](${BADGE_URL}) two`);

  expect(getRequestedUrls()).toEqual([]);
});

test.each(['width="0" height="0"', 'width="1px"', 'height=0'])('drops an image with %s', size => {
  renderMarkdown(`one <img src="${BADGE_URL}" ${size}> two`);

  expect(getTextBlocks()).toEqual(['one two']);
});

test('offers no way to load a local file', () => {
  renderMarkdown('![Local](file:///photo.png)');

  expect(screen.queryByRole('button')).toBeNull();
  expect(getRequestedUrls()).toEqual([]);
});

test('turns an image that fails to load into a link', () => {
  renderMarkdown(`![Chart](${GITHUB_IMAGE_URL})`);
  fireImageEvent('error', { error: 'Not found' });

  fireEvent.press(screen.getByText('Chart'));

  expect(device.openedUrls).toEqual([GITHUB_IMAGE_URL]);
});

test('opens the link around an image', () => {
  renderMarkdown(`[![Chart](${GITHUB_IMAGE_URL})](https://example.com/report)`);

  fireEvent.press(screen.getByRole('link', { name: 'Chart' }));

  expect(device.openedUrls).toEqual(['https://example.com/report']);
});

test.each([
  ['', 200],
  ['width="120"', 120],
  ['height="20"', 40],
  ['width="100%"', 200],
])('shows a 200 by 100 image with the attributes %j at a width of %d', (size, width) => {
  renderMarkdown(`<img src="${GITHUB_IMAGE_URL}" ${size}>`);

  fireImageEvent('load', { source: { width: 200, height: 100 } });

  expect(screen.getByRole('link')).toHaveStyle({ width, maxWidth: '100%' });
});

test('uses the dark source of a picture in the dark theme', () => {
  renderMarkdown(
    `<picture>
      <source media="(prefers-color-scheme: dark)" srcset="${GITHUB_IMAGE_URL}-dark 2x">
      <img src="${GITHUB_IMAGE_URL}">
    </picture>`,
  );

  expect(getRequestedUrls()).toEqual([`${GITHUB_IMAGE_URL}-dark`]);
});
