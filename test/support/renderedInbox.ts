import { fireEvent, screen } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { drag, perform, press } from './renderedApp';

export function queryInbox() {
  return screen.queryByRole('heading', { name: 'Inbox' });
}

export function selectLane(laneName) {
  return press(new RegExp(`^${laneName}`), 'tab');
}

export async function selectFilter(filterName) {
  await press(/^Filter: /);
  await press(new RegExp(`^${filterName}`), 'radio');
}

export function pullToRefresh() {
  const { onRefresh } = screen.getByTestId('inbox-list').props.refreshControl.props;
  return perform(onRefresh);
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
  return perform(() => fireEvent.press(row));
}

export function longPressRow(title) {
  const row = getRow(title);
  return perform(() => fireEvent(row, 'longPress'));
}

export function swipeRight(thread) {
  return drag(`swipe-${thread.id}`, { translationX: 120 });
}

export function swipeLeft(thread) {
  return drag(`swipe-${thread.id}`, { translationX: -200 });
}

export async function swipeAndPress(thread, buttonName) {
  await swipeLeft(thread);
  await press(buttonName);
}
