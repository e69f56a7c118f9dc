// The address field of Sign-in. No server is called until the typing is done.
import { useState } from 'react';
import { launch } from '../../lib/launch';
import { describeProblem } from '../../lib/problems';
import { parseServerAddress } from '../../lib/serverAddress';

export interface ServerAddress {
  text: string;
  setText(text: string): void;
  /** Empty while there is no usable address. */
  url: string;
  problem?: string;
  /** Takes up what was typed, and gives the new `url`. */
  check(): string;
}

function read(text: string): Pick<ServerAddress, 'url' | 'problem'> {
  try {
    const url = parseServerAddress(text);
    launch.checkServerUrl(url);
    return { url };
  } catch (error) {
    return { url: '', problem: describeProblem(error) };
  }
}

export function useServerAddress(initial: string): ServerAddress {
  const [text, setText] = useState(initial);
  const [checked, setChecked] = useState<ReturnType<typeof read>>({ url: initial });
  function check(): string {
    const next = initial && text === initial ? { url: initial } : read(text);
    setChecked(next);
    return next.url;
  }
  return { text, setText, ...checked, check };
}
