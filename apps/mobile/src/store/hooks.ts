// Typed access to the store. Only types come from it, so slices can use these without a circle.
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Dispatch, State, Store } from './createStore';

export type { Dispatch, State, Store };
export type Thunk<Result = void> = ThunkAction<Result, State, unknown, UnknownAction>;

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
