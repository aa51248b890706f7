import { bots, users } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { pressControl } from '../support/renderedApp';
import { getTimeline, launchIntoConversation } from '../support/renderedConversation';

const COLLAPSED_LINE = 'Bot: codecov[bot] – tap to expand';

beforeEach(() =>
  launchIntoConversation(
    github
      .addThread({ body: 'Timeouts now retry **three times**.' })
      .addComment(bots.codecov, 'Coverage is unchanged.')
      .requestReview(users.mara),
  ),
);

test('renders the description from Markdown', () => {
  expect(getTimeline().getByText('Timeouts now retry three times.')).toBeOnTheScreen();
});

test("collapses a bot's comment to one line", () => {
  expect(getTimeline().getByText(COLLAPSED_LINE)).toBeOnTheScreen();
  expect(getTimeline().queryByText('Coverage is unchanged.')).toBeNull();
});

test("expands a bot's comment on a tap", async () => {
  await pressControl(COLLAPSED_LINE);

  expect(getTimeline().getByText('Coverage is unchanged.')).toBeOnTheScreen();
});
