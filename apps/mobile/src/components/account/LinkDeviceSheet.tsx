// Shows a pairing code that signs another device in to this account.
import { format } from 'date-fns/format';
import type { PairingCodeAnswer } from '@mistake-journal/shared';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { requestPairingCode } from '../../features/auth/accountApi';
import type { Account } from '../../features/auth/authSlice';
import { useAppDispatch } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { DashedFrame } from '../Card';
import { ProblemLine } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Hint, Text } from '../Text';
import { useTask } from '../useTask';

export interface AccountSheetProps {
  account: Account;
  onClose: () => void;
}

export function LinkDeviceSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const task = useTask();
  const [pairing, setPairing] = useState<PairingCodeAnswer>();
  const renew = (): void =>
    task.run(async () => setPairing(await dispatch(requestPairingCode(account))));
  const onOpen = useEffectEvent(renew);
  useEffect(() => onOpen(), []);

  const isOnlyHere = /\/\/(localhost|127\.)/.test(account.serverUrl ?? '');
  return (
    <Sheet title="Link a device" onClose={onClose}>
      <Text tone="soft">
        Open Mistake Journal on the other device, and enter this code
        {isOnlyHere ? '.' : ` for the server ${account.serverUrl}.`}
      </Text>
      {pairing && (
        <DashedFrame style={styles.frame}>
          <Text look="title" selectable centred style={styles.code}>
            {pairing.code}
          </Text>
          <Hint centred>It works once, until {format(pairing.expiresAt, 'HH:mm')}.</Hint>
        </DashedFrame>
      )}
      <ProblemLine problem={task.problem} />
      <RaisedButton label="New code" tone="plain" busy={task.busy} onPress={renew} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  frame: { gap: spacing.xs, padding: spacing.gutter },
  code: { letterSpacing: 2 },
}));
