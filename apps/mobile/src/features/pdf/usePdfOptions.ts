// The PDF's options. This device remembers the layout and the paper; answers always start off.
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { keyValue } from '../../lib/keyValue';
import { logged } from '../../lib/log';
import { PAPER_NAMES, paperOfRegion } from '../../lib/pdf/paper';
import { readJson, writeJson } from '../../lib/storedJson';
import { LAYOUTS, type PdfOptions } from './worksheet';

const KEY = 'pdf/options';
const rememberedSchema = z.object({ layout: z.literal(LAYOUTS), paper: z.enum(PAPER_NAMES) });

/** The options are undefined for the moment that it takes to read them. */
export function usePdfOptions(): [PdfOptions | undefined, (changed: Partial<PdfOptions>) => void] {
  const [options, setOptions] = useState<PdfOptions>();
  useEffect(() => {
    const first = { layout: 2, withAnswers: false, withReflections: false } as const;
    void readJson(keyValue, KEY, rememberedSchema)
      .catch(logged('The PDF’s options could not be read'))
      .then((remembered) => setOptions({ ...first, paper: paperOfRegion(), ...remembered }));
  }, []);

  function change(changed: Partial<PdfOptions>): void {
    if (!options) return;
    const next = { ...options, ...changed };
    setOptions(next);
    writeJson(keyValue, KEY, rememberedSchema.parse(next)).catch(
      logged('The PDF’s options could not be kept'),
    );
  }
  return [options, change];
}
