// Apple and Google, each with the reason when it cannot be used.
import type { SessionRequest } from '@mistake-journal/shared';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { googleRequest, type ServerOffer } from '../../features/auth/providers';
import { askApple } from '../../lib/identity/apple';
import { useTheme } from '../../theme/useTheme';
import { RaisedButton } from '../RaisedButton';
import { Hint } from '../Text';

interface Props {
  serverUrl: string;
  offer: ServerOffer;
  onChoose: (ask: () => Promise<SessionRequest | undefined>) => void;
}

function whyUnavailable(offer: ServerOffer): string {
  if (offer.stage !== 'ready') return '';
  const off = [!offer.apple && 'Apple', !offer.googleClientId && 'Google'].filter(Boolean);
  const reasons = [
    off.length > 0 && `This server has not set up sign-in with ${off.join(' or ')}.`,
    offer.apple &&
      Platform.OS !== 'ios' &&
      'For an Apple account, sign in on an iPhone or iPad and choose “Link a device” there.',
  ];
  return reasons.filter(Boolean).join(' ');
}

export function ProviderButtons({ serverUrl, offer, onChoose }: Props): ReactNode {
  const { isDark, radii } = useTheme();
  const ready = offer.stage === 'ready' ? offer : undefined;
  const googleClientId = ready?.googleClientId;
  const reason = whyUnavailable(offer);
  const chooseApple = (): void => onChoose(askApple);
  return (
    <>
      {ready?.apple && Platform.OS === 'ios' ? (
        // Apple's guidelines ask for its own button.
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={radii.md}
          onPress={chooseApple}
          style={styles.apple}
        />
      ) : (
        <RaisedButton label="Continue with Apple" tone="plain" disabled onPress={chooseApple} />
      )}
      <RaisedButton
        label="Continue with Google"
        tone="plain"
        disabled={!googleClientId}
        onPress={() => onChoose(() => googleRequest(serverUrl, googleClientId!))}
      />
      {reason !== '' && <Hint centred>{reason}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({ apple: { height: 52 } });
