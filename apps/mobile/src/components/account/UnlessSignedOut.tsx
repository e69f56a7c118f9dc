// Shows its children while there is a session, and the way back to one after it has ended.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { isOnDeviceAlone } from '../../features/auth/authSlice';
import { showLapsed } from '../../features/auth/signOut';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

export function UnlessSignedOut({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const auth = useAppSelector((state) => state.auth);
  if (auth.stage !== 'signedIn' || auth.hasToken) return children;
  if (isOnDeviceAlone(auth.account)) return null;
  return (
    <Banner icon={CloudOff} message="Signed out. Changes stay on this device until you sign in.">
      <TextButton label="Sign in" tone="amber" onPress={() => dispatch(showLapsed(auth.account))} />
    </Banner>
  );
}
