// Comes back signed in without the server, and follows links and what other tabs do.
import type { SessionRequest } from '@mistake-journal/shared';
import { launch } from '../../lib/launch';
import { describeProblem } from '../../lib/problems';
import { showProblem } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { sessionChanged, shownAccount } from './sessionSlice';
import { enter, signIn } from './signIn';
import { showLapsed, showSignedOut } from './signOut';
import { finishErasures, onSessionsChanged, readSession } from './storedSession';

export const resumeSession =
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
      const stored = await readSession();
      if (!stored) await dispatch(showSignedOut(linkProblem));
      else if (stored.hasToken) await dispatch(enter(stored.account));
      else dispatch(showLapsed(stored.account, { notice: linkProblem }));
    } catch (error) {
      dispatch(sessionChanged({ stage: 'unreadable', problem: describeProblem(error) }));
    }
  };

/** Catches up with a change to this tab's own account. It never switches to another account. */
export const followStoredSession = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { session } = getState();
  const account = shownAccount(session);
  if (!account) return;
  const stored = await readSession(account);
  if (getState().session !== session) return;
  if (!stored) await dispatch(showSignedOut());
  else if (session.stage !== 'signedIn' || stored.hasToken === session.hasToken) return;
  else if (stored.hasToken) dispatch(sessionChanged({ ...session, hasToken: true }));
  else dispatch(showLapsed(account));
};

/** Gives back the way to stop following. */
export const startSession = (): Thunk<() => void> => (dispatch) => {
  void dispatch(resumeSession(launch.takeLinkedSignIn()));
  const stops = [
    onSessionsChanged(() => void dispatch(followStoredSession()).catch(showProblem)),
    launch.onLinkFollowed((request) => {
      dispatch(sessionChanged({ stage: 'starting' }));
      void dispatch(resumeSession(request));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
