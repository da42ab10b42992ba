import { useDispatch, useSelector } from 'react-redux';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Settings } from '@tapeko/data/settings';

import type { Tools } from './useTools';

/** Each other slice declares its own key here, so no feature imports the store. */
export interface AppState {
  settings: Settings & { isLoaded: boolean };
}

type AppDispatch = ThunkDispatch<AppState, Tools, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  Tools,
  UnknownAction
>;

export type AppStore = { dispatch: AppDispatch } & Store<AppState>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
