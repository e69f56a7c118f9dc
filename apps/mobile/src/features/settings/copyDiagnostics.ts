// Puts the app's version and its latest errors on the clipboard, for a fault report.
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { log } from '../../lib/log';
import { showToast } from '../../lib/toast';

export async function copyDiagnostics(): Promise<void> {
  const app = `Mistake Journal ${Constants.expoConfig?.version} · ${Platform.OS} ${Platform.Version}`;
  const isCopied = await setStringAsync([app, ...log.read()].join('\n'));
  showToast(isCopied ? 'Diagnostics copied.' : 'The clipboard could not be reached.');
}
