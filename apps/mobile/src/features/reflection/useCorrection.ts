// A reflection that is being corrected. It is a draft, so that no way of leaving loses it.
import { sameJson, type Reflection, type ReviewLog } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import { showProblem } from '../../lib/toast';
import { useAccount } from '../account/useAccount';
import { correctReflection } from './logActions';
import { filesOf, reflectionOf, typedReflectionSchema } from './reflection';
import { z } from 'zod';

const CORRECTIONS = 'corrections/';

/** What it was opened with is kept too, so that only the parts that were changed are saved. */
const correctionSchema = z.object({ opened: typedReflectionSchema, typed: typedReflectionSchema });

export interface Correction {
  reflection: Reflection;
  isChanged: boolean;
  change(reflection: Reflection): void;
  save(): Promise<void>;
  discard(): Promise<void>;
}

export function useCorrection(log: ReviewLog): Correction {
  const { journal, drafts } = useAccount();
  const [untouched] = useState(() => ({ opened: reflectionOf(log), typed: reflectionOf(log) }));
  const [{ opened, typed }, setDraft] = useState(untouched);
  const name = CORRECTIONS + log.id;

  useEffect(() => {
    drafts.read(CORRECTIONS, correctionSchema).then((kept) => {
      const left = kept.find(({ id }) => id === log.id)?.draft;
      if (left) setDraft((now) => (now === untouched ? left : now));
    }, showProblem);
  }, [drafts, log.id, untouched]);

  const differs = (reflection: Reflection): boolean =>
    !sameJson(reflectionOf(reflection), reflectionOf(opened));
  const discard = (): Promise<void> => drafts.keep(name, undefined);
  return {
    reflection: typed,
    isChanged: differs(typed),
    change(next) {
      const draft = { opened, typed: next };
      setDraft(draft);
      void drafts.keep(name, differs(next) ? { draft, files: filesOf(next) } : undefined);
    },
    async save() {
      if (differs(typed)) await correctReflection(journal, log.id, typed, opened);
      await discard();
    },
    discard,
  };
}
