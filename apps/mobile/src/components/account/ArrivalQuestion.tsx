// Names the account that a sign-in leads to, and asks before the device's journal is moved or left.
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Account, Arrival } from '../../features/auth/authSlice';
import { arrive } from '../../features/auth/signIn';
import { declineArrival } from '../../features/auth/startAuth';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState } from '../EmptyState';
import { ProblemLine } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { useTask } from '../useTask';

interface Props {
  arrival: Arrival;
  /** The account whose journal would move. */
  moving?: Account;
}

export function ArrivalQuestion({ arrival, moving }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  const { serverUrl, user } = arrival;
  const named = user.displayName ? `the account “${user.displayName}”` : 'this account';
  return (
    <EmptyState
      icon={UserRound}
      title={moving ? `Move your journal into ${named}?` : `Switch to ${named}?`}
      message={
        moving
          ? `Everything on this device joins what that account holds on ${serverUrl}, and shows on all of its devices. This cannot be undone.`
          : `This sign-in is for a different account, on ${serverUrl}. The journal that was open stays on this device, out of sight, until you sign in to it again.`
      }
    >
      <ProblemLine problem={task.problem} />
      <RaisedButton
        label={moving ? 'Move my journal' : 'Switch account'}
        busy={task.busy}
        onPress={() => task.run(() => dispatch(arrive(arrival, moving)))}
      />
      <RaisedButton
        label="Cancel"
        tone="plain"
        onPress={() => task.run(() => dispatch(declineArrival(arrival)))}
      />
    </EmptyState>
  );
}
