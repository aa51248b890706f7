import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchCriteria } from '../../triage/inbox/searchNotifications';
import type { StateFilter } from '../../triage/inbox/stateFilters';
import type { Lane } from '../../types/actor';
import type { ListedThread } from '../../types/thread';
import { sessionStarted } from '../session/sessionSlice';

/** `cleared` lists what rules archived, muted or collapsed. */
export type InboxFilter = StateFilter | 'cleared';

interface InboxViewState {
  lane: Lane;
  filter: InboxFilter;
  /** Null while the search is closed. */
  search: SearchCriteria | null;
  /** `updatedAt` at selection by thread ID. Later activity deselects a thread, so no bulk action dismisses it. */
  selection: Record<string, number>;
  /** The threads that the alert banner announces. */
  newAlertIds: string[];
}

const initialState: InboxViewState = {
  lane: 'humans',
  filter: 'active',
  search: null,
  selection: {},
  newAlertIds: [],
};

const EMPTY_SEARCH: SearchCriteria = { query: '', quickFilters: [], repo: null };

export const inboxViewSlice = createSlice({
  name: 'inboxView',
  initialState,
  reducers: {
    viewChanged: (
      state,
      action: PayloadAction<Partial<Pick<InboxViewState, 'lane' | 'filter' | 'search'>>>,
    ) => ({ ...state, ...action.payload, selection: {} }),
    searchChanged(state, action: PayloadAction<Partial<SearchCriteria>>) {
      state.search = { ...EMPTY_SEARCH, ...state.search, ...action.payload };
      state.selection = {};
    },
    alertsRaised(state, action: PayloadAction<string[]>) {
      state.newAlertIds.push(...action.payload);
    },
    alertsViewed(state, action: PayloadAction<string[]>) {
      state.newAlertIds = state.newAlertIds.filter(id => !action.payload.includes(id));
    },
    selectionReplaced(state, action: PayloadAction<ListedThread[]>) {
      state.selection = Object.fromEntries(
        action.payload.map(({ id, updatedAt }) => [id, updatedAt]),
      );
    },
    selectionToggled(state, { payload: { id, updatedAt } }: PayloadAction<ListedThread>) {
      if (state.selection[id] === updatedAt) {
        delete state.selection[id];
      } else {
        state.selection[id] = updatedAt;
      }
    },
  },
  // A search can name a repository of the previous account.
  extraReducers: builder => builder.addCase(sessionStarted, () => initialState),
});

export const {
  viewChanged,
  searchChanged,
  alertsRaised,
  alertsViewed,
  selectionReplaced,
  selectionToggled,
} = inboxViewSlice.actions;
