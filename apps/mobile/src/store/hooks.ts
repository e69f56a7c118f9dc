// Typed access to the store. It knows no feature: `features/appStore.ts` fills in the two interfaces.
import type {
  Store as PlainStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

export interface State {}
export interface ThunkExtra {}
export type Dispatch = ThunkDispatch<State, ThunkExtra, UnknownAction>;
export type Store = PlainStore<State> & { dispatch: Dispatch };
export type Thunk<Result = void> = ThunkAction<Result, State, ThunkExtra, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
export const useAppStore = useStore.withTypes<Store>();

/** Keeps its last value while the screen is covered, so hidden lists never slow the one on top. */
export function useFocusedSelector<Value>(selector: (state: State) => Value): Value {
  const isFocused = useIsFocused();
  const last = useRef<{ value: Value }>(null);
  return useAppSelector((state) => {
    if (isFocused || !last.current) last.current = { value: selector(state) };
    return last.current.value;
  });
}
