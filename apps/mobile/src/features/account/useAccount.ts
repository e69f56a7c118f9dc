// Hands the open account to the signed-in screens.
import { createContext, use } from 'react';
import type { OpenAccount } from './OpenAccount';

export const AccountContext = createContext<OpenAccount | undefined>(undefined);

export function useAccount(): OpenAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('Sign in to use your journal.');
  return account;
}
