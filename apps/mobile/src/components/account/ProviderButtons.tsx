// Apple and Google, where the server has set them up.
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
  offer: Extract<ServerOffer, { stage: 'ready' }>;
  onChoose: (ask: () => Promise<SessionRequest | undefined>) => void;
}

export function ProviderButtons({ serverUrl, offer, onChoose }: Props): ReactNode {
  const { isDark, radii } = useTheme();
  const { apple, googleClientId } = offer;
  return (
    <>
      {apple && Platform.OS === 'ios' && (
        // Apple's guidelines ask for its own button.
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={radii.md}
          onPress={() => onChoose(askApple)}
          style={styles.apple}
        />
      )}
      {googleClientId !== undefined && (
        <RaisedButton
          label="Continue with Google"
          tone="plain"
          onPress={() => onChoose(() => googleRequest(serverUrl, googleClientId))}
        />
      )}
      {apple && Platform.OS !== 'ios' && (
        <Hint centred>
          For an Apple account, sign in on an iPhone or iPad and choose “Link a device” there.
        </Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({ apple: { height: 52 } });
