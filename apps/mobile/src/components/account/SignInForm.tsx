// Signs in to a server with a pairing code, Apple or Google.
import type { SessionRequest } from '@mistake-journal/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useServerOffer } from '../../features/auth/providers';
import { pairingRequest, signIn } from '../../features/auth/signIn';
import { launch } from '../../lib/launch';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Field, ProblemLine } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Hint } from '../Text';
import { useTask } from '../useTask';
import { ProviderButtons } from './ProviderButtons';
import { useServerAddress } from './useServerAddress';

interface Props {
  /** The address to begin with, or none. */
  serverUrl: string;
  isMainAction: boolean;
}

export function SignInForm({ serverUrl: initialUrl, isMainAction }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const address = useServerAddress(initialUrl);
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
    <>
      {offer.stage === 'unreachable' && <Banner icon={CloudOff} message="Connect to sign in" />}
      <Card>
        {launch.canChooseServer && (
          <Field
            label="Server address"
            value={address.text}
            onChangeText={address.setText}
            onBlur={() => address.text !== '' && address.check()}
            problem={address.problem ?? (offer.stage === 'unfit' ? offer.problem : undefined)}
            placeholder="192.168.1.20:4600"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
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
        <RaisedButton
          label="Sign in"
          tone={isMainAction ? undefined : 'plain'}
          busy={byCode.busy}
          onPress={submitCode}
        />
      </Card>
      {offer.stage === 'ready' && (
        <ProviderButtons
          serverUrl={address.url}
          offer={offer}
          onChoose={(ask) => byProvider.run(async () => signInWith(address.url, await ask()))}
        />
      )}
      <ProblemLine problem={byProvider.problem} />
    </>
  );
}
