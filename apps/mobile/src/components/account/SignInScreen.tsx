// The first screen: start a journal on this device, or sign in to one that syncs.
import type { ReactNode } from 'react';
import { isOnDeviceAlone, NOBODY, type Account } from '../../features/auth/authSlice';
import { enter, startOnThisDevice } from '../../features/auth/signIn';
import { launch } from '../../lib/launch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { Screen } from '../Screen';
import { TaskButton } from '../TaskButton';
import { Hint, Text } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';
import { ArrivalQuestion } from './ArrivalQuestion';
import { SignInForm } from './SignInForm';
import { Welcome } from './Welcome';

function wordsFor(account: Account, isMoving?: boolean): [message: string, wayBack: string] {
  if (isOnDeviceAlone(account)) {
    return [
      'Syncing needs a Mistake Journal server. Sign in to yours, and this journal moves into that account.',
      'Not now',
    ];
  }
  return isMoving
    ? [
        'Sign in on the new server. The journal on this device moves into that account.',
        'Cancel the move',
      ]
    : [
        'This device is signed out. Your journal is safe here, and syncs when you sign in again.',
        'Continue offline',
      ];
}

function Lapsed({ account, isMoving }: { account: Account; isMoving?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  const [message, wayBack] = wordsFor(account, isMoving);
  return (
    <Banner tone="violet" message={task.problem ?? message}>
      <TextButton label={wayBack} onPress={() => task.run(() => dispatch(enter(account)))} />
    </Banner>
  );
}

function FreshStart(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <>
      <Welcome />
      <TaskButton label="Start on this device" onPress={() => dispatch(startOnThisDevice())} />
      <Hint centred>No account or connection needed.</Hint>
      <Text look="subheading">Or sign in to sync</Text>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const auth = useAppSelector((state) => state.auth);
  const { notice, lapsed, isMoving, arrival } = auth.stage === 'signedOut' ? auth : NOBODY;
  return (
    <Screen title="Mistake Journal">
      {notice !== undefined && <Banner message={notice} />}
      {arrival ? (
        <ArrivalQuestion arrival={arrival} moving={isMoving ? lapsed : undefined} />
      ) : (
        <>
          {lapsed ? <Lapsed account={lapsed} isMoving={isMoving} /> : <FreshStart />}
          <SignInForm
            serverUrl={lapsed?.serverUrl ?? launch.defaultServerUrl()}
            isMainAction={lapsed !== undefined}
          />
        </>
      )}
    </Screen>
  );
}
