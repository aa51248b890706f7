import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../support/environment';
import { renderMarkdown } from '../../support/renderedMarkdown';

test.each([
  ['[a **b**](https://example.com/a?b=1&amp;c=2)', 'https://example.com/a?b=1&c=2'],
  ['<a href=" HTTPS://example.com/a b ">a</a>', 'https://example.com/a%20b'],
  ['See https://example.com/__init__/:x:/a.', 'https://example.com/__init__/:x:/a'],
  ['See www.example.com/a.', 'https://www.example.com/a'],
  ['Ask mara@example.com.', 'mailto:mara@example.com'],
  ['cc @mara-v.', 'https://github.com/mara-v'],
  ['cc @acme/mobile', 'https://github.com/orgs/acme/teams/mobile'],
  ['Closes (#123)', 'https://github.com/acme/api/issues/123'],
  ['<p>See acme/web.js#45</p>', 'https://github.com/acme/web.js/issues/45'],
  ['[a](docs/setup.md)', 'https://github.com/acme/api/blob/HEAD/docs/setup.md'],
  ['[a](../blob/main/README.md)', 'https://github.com/acme/api/blob/main/README.md'],
  ['[a](/acme/web/pull/7)', 'https://github.com/acme/web/pull/7'],
])('opens the link in %j', (source, expectedUrl) => {
  renderMarkdown(source);

  fireEvent.press(screen.getByRole('link'));

  expect(device.openedUrls).toEqual([expectedUrl]);
});

test.each([
  '`@mara #123`',
  '@&#8203;mara #&#8203;123',
  'react@19.2.3',
  'color #123abc',
  '[top](#summary)',
])('links nothing in %j', source => {
  renderMarkdown(source);

  expect(screen.queryByRole('link')).toBeNull();
});

test.each(['tel:5550100', 'file:///notes.txt', 'data:text/html,a', 'intent://scan'])(
  'does not open %s',
  url => {
    renderMarkdown(`[label](${url})`);

    fireEvent.press(screen.getByRole('link', { name: 'label' }));

    expect(device.openedUrls).toEqual([]);
  },
);
