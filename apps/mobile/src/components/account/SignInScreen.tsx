// Signs in with Apple, Google or a pairing code.
import type { SessionRequest } from '@mistake-journal/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useServerOffer } from '../../features/auth/providers';
import type { Account, SignedOut } from '../../features/auth/authSlice';
import { enter, NOT_A_SERVER, pairingRequest, signIn } from '../../features/auth/signIn';
import { launch } from '../../lib/launch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Field, ProblemLine } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';
import { ProviderButtons } from './ProviderButtons';
import { useServerAddress } from './useServerAddress';
import { Welcome } from './Welcome';

const NOTHING: SignedOut = { stage: 'signedOut' };
const LAPSED =
  'This device is signed out. Your journal is safe here, and syncs when you sign in again.';
const MOVING = 'Sign in on the new server. The journal on this device moves into that account.';

function Lapsed({ account, isMoving }: { account: Account; isMoving?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  return (
    <Banner tone="violet" message={task.problem ?? (isMoving ? MOVING : LAPSED)}>
      <TextButton
        label={isMoving ? 'Cancel the move' : 'Continue offline'}
        onPress={() => task.run(() => dispatch(enter(account)))}
      />
    </Banner>
  );
}

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const auth = useAppSelector((state) => state.auth);
  const { notice, lapsed, isMoving } = auth.stage === 'signedOut' ? auth : NOTHING;
  const address = useServerAddress(lapsed?.serverUrl ?? launch.defaultServerUrl());
  const offer = useServerOffer(address.url);
  const [code, setCode] = useState('');
  const byCode = useTask();
  const byProvider = useTask();

  async function signInWith(serverUrl: string, request?: SessionRequest): Promise<void> {
    if (request) await dispatch(signIn(serverUrl, request));
  }
  function submitCode(): void {
    const serverUrl = address.check();
    if (serverUrl) byCode.run(async () => signInWith(serverUrl, pairingRequest(code)));
  }

  return (
    <Screen title="Mistake Journal">
      {lapsed ? <Lapsed account={lapsed} isMoving={isMoving} /> : <Welcome />}
      {notice !== undefined && <Banner message={notice} />}
      {offer.stage === 'unreachable' && <Banner icon={CloudOff} message="Connect to sign in" />}

      {launch.canChooseServer && (
        <Field
          label="Server address"
          value={address.text}
          onChangeText={address.setText}
          onBlur={address.check}
          problem={address.problem ?? (offer.stage === 'notAServer' ? NOT_A_SERVER : undefined)}
          placeholder="192.168.1.20:4600"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Card>
        <Field
          label="Pairing code"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          problem={byCode.problem}
          placeholder="ABCDE-23456"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <Hint>
          Your server prints one. So does “Link a device” in Settings, on a device that is signed
          in.
        </Hint>
        <RaisedButton label="Sign in" busy={byCode.busy} onPress={submitCode} />
      </Card>
      <ProviderButtons
        serverUrl={address.url}
        offer={offer}
        onChoose={(ask) => byProvider.run(async () => signInWith(address.url, await ask()))}
      />
      <ProblemLine problem={byProvider.problem} />
    </Screen>
  );
}
