// Comes back signed in without the server, and follows links and what other tabs do.
import type { ApiProblem } from '../../lib/api';
import { journalWitness } from '../../lib/journalWitness';
import { launch } from '../../lib/launch';
import type { LinkedSignIn } from '../../lib/launch.types';
import { describeProblem } from '../../lib/problems';
import { showProblem, showToast } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { authChanged, isOnDeviceAlone, shownAccount, type Arrival } from './authSlice';
import { enter, signIn } from './signIn';
import { endSession, showLapsed, showSignedOut } from './signOut';
import { finishErasures, onAuthChanged, readSignIn } from './storedAuth';

const USED_LINK = 'That sign-in link has been used, or is more than 10 minutes old.';
const EVICTED = {
  alone:
    'This browser has cleared the journal that it kept, as browsers may when space runs low. If you exported it, start again and import that file in Settings.',
  synced:
    'This browser has cleared its copy of your journal, as browsers may when space runs low. Sign in to bring back everything that had synced.',
};

const describeLinkProblem = (error: unknown): string =>
  (error as ApiProblem).code === 'invalid_code' ? USED_LINK : describeProblem(error);

/** Only for a device that knows of no journal at all. */
function evictionNotice(): string | undefined {
  const kept = journalWitness.read();
  return kept && EVICTED[kept];
}

export const resumeSignIn =
  (linked?: LinkedSignIn): Thunk<Promise<void>> =>
  async (dispatch) => {
    try {
      launch.prepare();
      let linkProblem: string | undefined;
      if (linked) {
        const signingIn = dispatch(signIn(linked.serverUrl, linked.request));
        linkProblem = await signingIn.then(() => undefined, describeLinkProblem);
        if (!linkProblem) return;
      }
      await finishErasures();
      const stored = await readSignIn();
      if (!stored) {
        const notices = [evictionNotice(), linkProblem].filter(Boolean);
        await dispatch(showSignedOut(notices.join(' ') || undefined));
      } else if (stored.hasToken || isOnDeviceAlone(stored.account)) {
        await dispatch(enter(stored.account));
        if (linkProblem)
          showToast(`${linkProblem} Your journal is as you left it.`, { isProblem: true });
      } else dispatch(showLapsed(stored.account, { notice: linkProblem }));
    } catch (error) {
      dispatch(authChanged({ stage: 'unreadable', problem: describeProblem(error) }));
    }
  };

/** Gives the session back, and returns to the journal that the device holds. */
export const declineArrival =
  ({ serverUrl, token }: Arrival): Thunk<Promise<void>> =>
  (dispatch) => {
    endSession(serverUrl, token);
    return dispatch(resumeSignIn());
  };

/** Catches up with a change to this tab's own journal. It never switches to another journal. */
export const followStoredAuth = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { auth } = getState();
  const account = shownAccount(auth);
  if (!account) return;
  const [stored, last] = [await readSignIn(account), await readSignIn()];
  if (getState().auth !== auth) return;
  if (!stored && last && isOnDeviceAlone(account)) {
    // Another tab has moved it into an account.
    dispatch(authChanged({ stage: 'starting' }));
    await dispatch(resumeSignIn());
  } else if (!stored) await dispatch(showSignedOut(last ? undefined : evictionNotice()));
  else if (auth.stage !== 'signedIn' || stored.hasToken === auth.hasToken) return;
  else if (stored.hasToken) dispatch(authChanged({ ...auth, hasToken: true }));
  else dispatch(showLapsed(account));
};

/** Gives back the way to stop following. */
export const startAuth = (): Thunk<() => void> => (dispatch) => {
  void dispatch(resumeSignIn(launch.takeLinkedSignIn()));
  const stops = [
    onAuthChanged(() => void dispatch(followStoredAuth()).catch(showProblem)),
    launch.onLinkFollowed((linked) => {
      dispatch(authChanged({ stage: 'starting' }));
      void dispatch(resumeSignIn(linked));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
