import {
  closeSheet,
  connectAccount,
  getButton,
  longPressRow,
  scrollTimeline,
} from '../../browser/previewActions';
import { createUser } from '../../github/accounts';
import type { Scenario } from '../ScreenshotSession';

// GitHub's maximum lengths. The login and the repository name have no line break opportunity.
const TITLE = 'Move the session store behind an interface '.repeat(6).slice(0, 256);
const LOGIN = 'alexandriamontgomeryfeatherstonehaugh'.padEnd(39, '0');
const REPOSITORY_NAME = 'customeridentityandaccessmanagement'.repeat(3).slice(0, 100);

export const captureLongNames: Scenario = async ({ page, github, captureState }) => {
  const author = createUser(LOGIN);
  const subject = { repo: `${LOGIN}/${REPOSITORY_NAME}`, title: TITLE, author };
  github.threads = [];
  github.addThread({ ...subject, type: 'Issue' }).addComment(author, '@sam-dev, is this expected?');
  github
    .addThread({ ...subject, checks: 'FAILURE', forkOwner: LOGIN, headBranch: REPOSITORY_NAME })
    .addComment(author, `Moved from ${subject.repo}#1, as @${LOGIN} suggested.`)
    .addReview(author, { comments: [{ body: 'Is this shared?', path: `${subject.repo}.ts` }] })
    .addReview(author, { state: 'CHANGES_REQUESTED', body: 'The migration is missing.' })
    .requestReview(author);

  await connectAccount(page);
  await page.getByText(LOGIN, { exact: true }).first().waitFor();
  await captureState('long-names-inbox');

  await page.getByText(TITLE).last().click();
  await captureState('long-names-summary');
  await closeSheet(page);

  await longPressRow(page, TITLE);
  await getButton(page, 'Why is this here?').click();
  await captureState('long-names-explanation');
  await getButton(page, /^Create a rule|^Create rule/).click();
  await captureState('long-names-rule-editor');
  await getButton(page, 'Test').click();
  await captureState('long-names-rule-test');

  await page.reload();
  await getButton(page, 'Search').click();
  await getButton(page, 'Repository').click();
  await captureState('long-names-repository-sheet');
  await page.getByRole('radio', { name: REPOSITORY_NAME }).click();
  await captureState('long-names-search');

  await page.getByText(TITLE).first().click();
  await page.getByText('No description provided.').waitFor();
  await captureState('long-names-conversation');
  await scrollTimeline(page, 2000);
  await captureState('long-names-timeline');
};
