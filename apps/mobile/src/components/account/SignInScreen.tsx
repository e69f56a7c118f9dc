// Signs in with a pairing code.
import { useState, type ReactNode } from 'react';
import { signInWithCode } from '../../features/session/session';
import { defaultServerUrl } from '../../lib/launch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Card } from '../Card';
import { Field } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';
import { useTask } from '../useTask';

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const earlierProblem = useAppSelector(({ session }) =>
    session.stage === 'signedOut' ? session.problem : undefined,
  );
  const [serverUrl, setServerUrl] = useState(defaultServerUrl);
  const [code, setCode] = useState('');
  const task = useTask();
  const signIn = (): void =>
    task.run(() => dispatch(signInWithCode(serverUrl.trim(), code.trim())));
  return (
    <Screen title="Mistake Journal">
      <Card>
        <Field
          label="Server address"
          value={serverUrl}
          onChangeText={setServerUrl}
          inputMode="url"
          autoCapitalize="none"
        />
        <Field
          label="Pairing code"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={signIn}
          autoCorrect={false}
          problem={task.problem ?? earlierProblem}
        />
        <RaisedButton label="Sign in" busy={task.busy} onPress={signIn} />
      </Card>
    </Screen>
  );
}
