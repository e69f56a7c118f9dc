// The sheets that wait to be marked, read whenever the screen comes to the top.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { showProblem } from '../../lib/toast';
import { useAccount } from '../account/useAccount';
import { readSheets, type PrintedSheet } from './sheets';

/** Undefined until they have been read. */
export function useSheets(): PrintedSheet[] | undefined {
  const { drafts } = useAccount();
  const [sheets, setSheets] = useState<PrintedSheet[]>();
  useFocusEffect(useCallback(() => void readSheets(drafts).then(setSheets, showProblem), [drafts]));
  return sheets;
}
