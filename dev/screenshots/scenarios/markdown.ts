import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { connectAccount, getButton } from '../../browser/previewActions';
import type { Scenario, ScreenshotSession } from '../ScreenshotSession';

const CORPUS_DIRECTORY = 'test/fixtures/markdown';
const MAX_BODY_LENGTH = 65_536;
const SCROLL_STEP = 640;

const SAMPLE_IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
  <rect width="600" height="240" fill="#0861C9"/><circle cx="300" cy="120" r="70" fill="#FFFFFF"/>
</svg>`;

const IMAGES_BODY = `![Checkout page](https://github.com/user-attachments/assets/sample)

This one failed: ![Old chart](https://github.com/user-attachments/assets/missing)

![Build](https://badges.example/build) ![Coverage](https://badges.example/coverage) ![](https://badges.example/size)

<table>
<tr><th>Category</th><th>Suggestion</th><th>Impact</th></tr>
<tr><td rowspan="2">General</td><td><details><summary>Close the file</summary>It leaks.</details></td><td align="center">High</td></tr>
<tr><td>Name the retry limit</td><td align="center">Low</td></tr>
<tr><td colspan="3"><sub>Two suggestions</sub></td></tr>
</table>`;

async function openBody({ page, github }: ScreenshotSession, body: string): Promise<void> {
  github.threads = [];
  github.addThread({ title: 'Sample body', body });
  await connectAccount(page);
  await openConversation(page, 'Sample body');
}

async function openConversation(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).click();
  await page.getByTestId('markdown-body').waitFor();
}

async function scrollPage(page: Page, distance: number): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

function readCorpus(): { title: string; body: string }[] {
  return readdirSync(CORPUS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.md'))
    .map(fileName => ({
      title: path.parse(fileName).name,
      body: readFileSync(path.join(CORPUS_DIRECTORY, fileName), 'utf8'),
    }));
}

export const captureCorpus: Scenario = async ({ page, github, captureState }) => {
  const corpus = readCorpus();
  github.threads = [];
  corpus.forEach(subject => github.addThread(subject));
  await connectAccount(page);
  for (const { title } of corpus) {
    await openConversation(page, title);
    await captureState(`markdown-${title}`);

    const sections = page.getByTestId('markdown-body').getByRole('button', { expanded: false });
    while ((await sections.count()) > 0) {
      await sections.first().dispatchEvent('click');
    }
    await captureState(`markdown-${title}-expanded`);

    await scrollPage(page, SCROLL_STEP);
    await captureState(`markdown-${title}-scrolled`);
    await getButton(page, 'Back').click();
  }
};

export const captureImages: Scenario = async session => {
  await session.page.route('https://github.com/**', route =>
    route.request().url().endsWith('/sample')
      ? route.fulfill({ contentType: 'image/svg+xml', body: SAMPLE_IMAGE })
      : route.fulfill({ status: 404 }),
  );
  await openBody(session, IMAGES_BODY);
  await session.page.getByText('Old chart').waitFor();
  await session.captureState('markdown-images');
};

export const captureDeepNesting: Scenario = async session => {
  const items = Array.from(
    { length: 13 },
    (_, index) => `${'  '.repeat(index)}- Level ${index + 1}`,
  );
  await openBody(session, `${'> '.repeat(15)}A deep quote\n\n${items.join('\n')}`);
  await session.captureState('markdown-deep-nesting');
};

export const captureLongestBody: Scenario = async session => {
  const ending = '\n\nThe end';
  const section = readFileSync(path.join(CORPUS_DIRECTORY, 'renovate-update.md'), 'utf8');
  const sections = section.repeat((MAX_BODY_LENGTH - ending.length) / section.length);
  await openBody(session, sections.padEnd(MAX_BODY_LENGTH - ending.length, '\n') + ending);
  await session.page.getByText('The end', { exact: true }).scrollIntoViewIfNeeded();
  await session.captureState('markdown-longest-body');
};
