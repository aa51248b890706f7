import { fireEvent, screen } from '@testing-library/react-native';
import { agents, createApp, createUser } from '../../dev/github/accounts';
import { DEFAULT_ACTOR_LISTS } from '../../src/triage/actors/defaultActorLists';
import { github, rejectSqlStatements } from '../support/environment';
import {
  launchApp,
  launchConnectedApp,
  pressControl,
  runAction,
  setOnline,
} from '../support/renderedApp';

async function openList(listName) {
  await pressControl('Settings');
  await pressControl(new RegExp(`^${listName}`));
}

function getInput() {
  return screen.getByLabelText('GitHub logins');
}

async function addLogins(text) {
  fireEvent.changeText(getInput(), text);
  await pressControl('Add');
}

function getListedLogins() {
  return screen
    .queryAllByLabelText(/^Remove /)
    .map(button => button.props.accessibilityLabel.replace('Remove ', ''));
}

/** Presses the buttons without waiting for the first removal to be stored. */
function removeLogins(logins) {
  const buttons = logins.map(login => screen.getByLabelText(`Remove ${login}`));
  return runAction(() => buttons.forEach(button => fireEvent.press(button)));
}

describe('a cached thread, while offline', () => {
  async function cacheThread(author) {
    github.addThread({ author });
    await launchConnectedApp();
    await setOnline(false);
  }

  async function returnToInbox() {
    await pressControl('Back');
    await pressControl('Back');
  }

  test.each([
    { laneName: 'AI', listName: 'AI agents', author: createUser('acme-coder') },
    { laneName: 'AI', listName: 'AI agents', author: createApp('acme-coder') },
    { laneName: 'Bots', listName: 'Extra bots', author: createUser('acme-ci') },
  ])(
    'moves to $laneName when $author.restLogin is added to $listName',
    async ({ laneName, listName, author }) => {
      await cacheThread(author);
      await openList(listName);

      await addLogins(author.restLogin);

      await returnToInbox();
      expect(screen.getByRole('tab', { name: `${laneName}, 1 unread` })).toBeOnTheScreen();
    },
  );

  test('moves to Bots when its app is removed from AI agents', async () => {
    await cacheThread(agents.claude);
    await openList('AI agents');

    await removeLogins(['claude[bot]']);

    await returnToInbox();
    expect(screen.getByRole('tab', { name: 'Bots, 1 unread' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await launchConnectedApp();
    await openList('AI agents');
  });

  test('lists the new logins of a pasted list first', async () => {
    await addLogins('@Zeta, “acme[bot]”\nclaude[bot]');

    expect(getListedLogins()).toEqual(['acme[bot]', 'zeta', ...DEFAULT_ACTOR_LISTS.ai]);
    expect(screen.getByText('Added 2 logins')).toBeOnTheScreen();
  });

  test('clears the input after adding', async () => {
    await addLogins('zeta');

    expect(getInput()).toHaveDisplayValue('');
  });

  test('adds with the return key', async () => {
    fireEvent.changeText(getInput(), 'zeta');

    await runAction(() => fireEvent(getInput(), 'submitEditing'));

    expect(getListedLogins()).toContain('zeta');
  });

  test('ignores a login that is already listed', async () => {
    await addLogins('@Claude[bot]');

    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai);
    expect(screen.getByText('Already on this list')).toBeOnTheScreen();
  });

  test('names an invalid login and keeps the typed text', async () => {
    await addLogins('zeta, acme/api');

    expect(screen.getByRole('alert')).toHaveTextContent(/“acme\/api” isn’t a GitHub login/);
    expect(getInput()).toHaveDisplayValue('zeta, acme/api');
    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai);
  });

  test('reports a failed save and keeps the typed text', async () => {
    rejectSqlStatements('SQLITE_FULL');

    await addLogins('zeta');

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('zeta');
    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai);
  });

  test('applies two overlapping removals', async () => {
    await removeLogins(DEFAULT_ACTOR_LISTS.ai.slice(0, 2));

    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai.slice(2));
  });

  test('explains an empty list', async () => {
    await removeLogins(DEFAULT_ACTOR_LISTS.ai);

    expect(screen.getByText('No AI agents')).toBeOnTheScreen();
  });

  test('undoes a removal', async () => {
    await removeLogins(['claude[bot]']);

    await pressControl('Undo');

    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai);
  });

  test('takes an added login from the other list', async () => {
    await addLogins('bors');

    await pressControl('Back');
    await pressControl(/^Extra bots/);
    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.bot.filter(login => login !== 'bors'));
  });

  test('returns a login to the other list on Undo', async () => {
    await addLogins('bors');

    await pressControl('Undo');

    await pressControl('Back');
    await pressControl(/^Extra bots/);
    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.bot);
  });

  test('restores the defaults', async () => {
    await addLogins('zeta');
    await removeLogins(['claude[bot]']);
    await pressControl('Restore defaults');

    await pressControl('Restore');

    expect(getListedLogins()).toEqual(DEFAULT_ACTOR_LISTS.ai);
  });

  test('keeps an edit after a relaunch', async () => {
    await addLogins('zeta');

    await launchApp();

    await openList('AI agents');
    expect(getListedLogins()).toContain('zeta');
  });

  test('keeps the typed text when leaving is canceled', async () => {
    fireEvent.changeText(getInput(), 'zeta');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(getInput()).toHaveDisplayValue('zeta');
  });

  test('closes when the typed text is discarded', async () => {
    fireEvent.changeText(getInput(), 'zeta');
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
