// Starting on a phone, where no link signs in.
import Constants from 'expo-constants';
import type { Launch } from './launch.types';

export const launch: Launch = {
  canChooseServer: true,
  defaultServerUrl() {
    // `npm run phone` runs the API on the computer that also serves the app's code.
    const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    const port = process.env.EXPO_PUBLIC_API_PORT;
    return (
      process.env.EXPO_PUBLIC_API_URL ?? (computer && port ? `http://${computer}:${port}` : '')
    );
  },
  checkServerUrl() {},
  prepare() {},
  takeLinkedSignIn: () => undefined,
  onLinkFollowed: () => () => {},
};
