// Holds the splash until the journal is open, then shows the signed-in or the signed-out routes.
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useDeletionWatch } from '../../features/auth/deletedAccounts';
import { resumeSignIn, startAuth } from '../../features/auth/startAuth';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FONT_FILES } from '../../theme/fonts';
import { TroubleScreen } from './TroubleScreen';
import { useStackOptions } from './useStackOptions';

void SplashScreen.preventAutoHideAsync();

export function AuthGate(): ReactNode {
  const dispatch = useAppDispatch();
  const auth = useAppSelector((state) => state.auth);
  const options = useStackOptions();
  const [areFontsLoaded, fontProblem] = useFonts(FONT_FILES);
  const isReady = auth.stage !== 'starting' && (areFontsLoaded || fontProblem !== null);

  useEffect(() => dispatch(startAuth()), [dispatch]);
  useDeletionWatch();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (auth.stage === 'unreadable') {
    return (
      <TroubleScreen
        title="Your journal could not be opened"
        message={`${auth.problem} Nothing in it has been changed.`}
        onRetry={() => void dispatch(resumeSignIn())}
      />
    );
  }
  return (
    <Stack screenOptions={options}>
      <Stack.Protected guard={auth.stage === 'signedIn'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={auth.stage !== 'signedIn'}>
        <Stack.Screen name="(signed-out)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
