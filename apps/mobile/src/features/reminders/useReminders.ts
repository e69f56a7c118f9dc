// Keeps the planned reminders in step with the journal, and opens Today when one is tapped.
import { todayList } from '@mistake-journal/shared';
import { router } from 'expo-router';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceMoment } from '../../lib/deviceTime';
import { reminders } from '../../lib/reminders/reminders';
import { showProblem } from '../../lib/toast';
import { useAppStore, type Store } from '../../store/hooks';
import { selectSettings } from '../journal/selectors';
import { countOf, selectEveryQuestion } from '../today/useToday';
import { dueForecast } from './forecast';

// A run of grades, or the pages of a sync, make one plan between them.
const REPLAN_AFTER_MS = 1000;

// One plan at a time, also across a change of account.
const inTurn = pLimit(1);

function replan(store: Store): void {
  inTurn(async () => {
    const state = store.getState();
    const settings = selectSettings(state);
    const [questions, moment] = [selectEveryQuestion(state), deviceMoment()];
    if (countOf(todayList(questions, moment, settings.dailyLimit)) === 0) await reminders.dismiss();
    const isWanted = state.auth.stage === 'signedIn' && settings.reminderEnabled;
    if (!isWanted || (await reminders.permissionState()) !== 'granted') return reminders.cancel();
    const [dueCount, ...forecast] = dueForecast(questions, settings, moment);
    await reminders.schedule(settings.reminderTime, dueCount, forecast);
  }).catch(showProblem);
}

function openToday(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function useReminders(): void {
  const store = useAppStore();
  useEffect(() => reminders.onTapped(openToday), []);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const replanNow = (): void => {
      clearTimeout(timer);
      replan(store);
    };
    const replanSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(replanNow, REPLAN_AFTER_MS);
    };
    let seen = store.getState().journal;
    const stopWatching = store.subscribe(() => {
      const { journal } = store.getState();
      if (journal.questions !== seen.questions || journal.user !== seen.user) replanSoon();
      seen = journal;
    });
    // Timers stop in the background, and the date, the zone or the permission may change there.
    const appState = AppState.addEventListener('change', replanNow);
    replanSoon();
    return () => {
      stopWatching();
      appState.remove();
      // Not a plain cancel: Android also unmounts the app when it is left with the back button.
      replanNow();
    };
  }, [store]);
}
