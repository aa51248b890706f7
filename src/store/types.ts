import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { SyncSession } from '../sync/createSyncSession';
import type { Services } from '../types/services';
import type { Unsubscribe } from '../types/services/platform';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The thunks' extra argument: the services, and the objects that cannot be Redux state. */
export interface Runtime {
  services: Services;
  /** Null while no account is connected. */
  session: SyncSession | null;
  /** Shared by every caller of `launchApp`. */
  launch: Promise<void> | null;
  /** Made by the first `launchApp`, and kept for the life of the process. */
  appStateSubscription?: Unsubscribe;
  /** The action of the current toast's Undo button. */
  undo?: AppThunk<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;
