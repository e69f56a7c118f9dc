// Comes back signed in without the server, and follows links and what other tabs do.
import type { SessionRequest } from '@mistake-journal/shared';
import { launch } from '../../lib/launch';
import { describeProblem } from '../../lib/problems';
import { showProblem } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { authChanged, shownAccount } from './authSlice';
import { enter, signIn } from './signIn';
import { showLapsed, showSignedOut } from './signOut';
import { finishErasures, onAuthChanged, readSignIn } from './storedAuth';

export const resumeSignIn =
  (linked?: SessionRequest): Thunk<Promise<void>> =>
  async (dispatch) => {
    try {
      launch.prepare();
      let linkProblem: string | undefined;
      if (linked) {
        const signingIn = dispatch(signIn(launch.defaultServerUrl(), linked));
        linkProblem = await signingIn.then(() => undefined, describeProblem);
        if (!linkProblem) return;
      }
      await finishErasures();
      const stored = await readSignIn();
      if (!stored) await dispatch(showSignedOut(linkProblem));
      else if (stored.hasToken) await dispatch(enter(stored.account));
      else dispatch(showLapsed(stored.account, { notice: linkProblem }));
    } catch (error) {
      dispatch(authChanged({ stage: 'unreadable', problem: describeProblem(error) }));
    }
  };

/** Catches up with a change to this tab's own account. It never switches to another account. */
export const followStoredAuth = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { auth } = getState();
  const account = shownAccount(auth);
  if (!account) return;
  const stored = await readSignIn(account);
  if (getState().auth !== auth) return;
  if (!stored) await dispatch(showSignedOut());
  else if (auth.stage !== 'signedIn' || stored.hasToken === auth.hasToken) return;
  else if (stored.hasToken) dispatch(authChanged({ ...auth, hasToken: true }));
  else dispatch(showLapsed(account));
};

/** Gives back the way to stop following. */
export const startAuth = (): Thunk<() => void> => (dispatch) => {
  void dispatch(resumeSignIn(launch.takeLinkedSignIn()));
  const stops = [
    onAuthChanged(() => void dispatch(followStoredAuth()).catch(showProblem)),
    launch.onLinkFollowed((request) => {
      dispatch(authChanged({ stage: 'starting' }));
      void dispatch(resumeSignIn(request));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
