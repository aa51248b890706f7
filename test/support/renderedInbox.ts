import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { fireDragGesture, pressControl, runAction } from './renderedApp';

export function queryInbox() {
  return screen.queryByRole('heading', { name: 'Inbox' });
}

export function selectLane(laneName) {
  return pressControl(new RegExp(`^${laneName}`), 'tab');
}

export async function selectFilter(filterName) {
  await pressControl(/^Filter: /);
  await pressControl(new RegExp(`^${filterName}`), 'radio');
}

export function pullToRefresh() {
  const { onRefresh } = screen.getByTestId('inbox-list').props.refreshControl.props;
  return runAction(onRefresh);
}

function getRowName(title) {
  return new RegExp(`^(Unread, )?${escapeRegExp(title)}, `);
}

export function queryRow(title) {
  return screen.queryByLabelText(getRowName(title));
}

export function getRow(title) {
  return screen.getByLabelText(getRowName(title));
}

export function openRow(title) {
  const row = getRow(title);
  return runAction(() => fireEvent.press(row));
}

export function longPressRow(title) {
  const row = getRow(title);
  return runAction(() => fireEvent(row, 'longPress'));
}

export function swipeRowRight(thread) {
  return fireDragGesture(`swipe-${thread.id}`, { translationX: 120 });
}

export function swipeRowLeft(thread) {
  return fireDragGesture(`swipe-${thread.id}`, { translationX: -200 });
}

export async function pressSwipeAction(thread, buttonName) {
  await swipeRowLeft(thread);
  await pressControl(buttonName);
}
