import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { launchConnectedApp, pressControl, runAction } from './renderedApp';
import { openRow } from './renderedInbox';

/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;
const SCROLL_STEP_ROW_COUNT = 100;

/** FlashList mounts rows ahead by the median velocity, which this many equal events set to zero. */
const VELOCITY_SAMPLE_COUNT = 5;

export async function launchIntoConversation(thread) {
  await launchConnectedApp();
  await openRow(thread.subject.title);
}

export async function reopenConversation(thread) {
  await pressControl('Back');
  await openRow(thread.subject.title);
}

/** Queries that exclude the Inbox, which stays mounted under the conversation. */
export function getTimeline() {
  return within(screen.getByTestId('timeline-list'));
}

export function getTimelineRows() {
  return screen.getAllByTestId('timeline-row');
}

export function getTimelineRow(text) {
  return getTimelineRows().find(row => within(row).queryByText(text));
}

export function refreshConversation() {
  return runAction(screen.getByTestId('timeline-list').props.refreshControl.props.onRefresh);
}

/** Scrolls in steps, because FlashList lays out only the rows near those that it has measured. */
export async function scrollRows(startIndex, endIndex) {
  const list = screen.getByTestId('timeline-list');
  const stepRowCount = endIndex > startIndex ? SCROLL_STEP_ROW_COUNT : -SCROLL_STEP_ROW_COUNT;
  for (const rowIndex of [...range(startIndex, endIndex, stepRowCount), endIndex]) {
    const nativeEvent = { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } };
    await runAction(() =>
      range(VELOCITY_SAMPLE_COUNT).forEach(() => fireEvent.scroll(list, { nativeEvent })),
    );
  }
}
