// Runs Expo's command line.
import { commandOf, MOBILE } from './paths';
import { mustRun } from './processes';

export const EXPO = commandOf('expo', 'expo', MOBILE);

/** Building needs nothing from Expo's servers. */
export function runExpoOffline(args: string[], cwd: string = MOBILE): Promise<void> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };
  return mustRun(`expo ${args[0]}`, [EXPO, ...args], { cwd, env });
}
