// The three parts of a reflection, and what can be asked of one.
import { reflectionSchema, type Reflection } from '@mistake-journal/shared';
import { z } from 'zod';

/** A reflection in a draft, which may be too long to save. */
export const typedReflectionSchema = reflectionSchema.extend({
  whyMissed: z.string(),
  concept: z.string(),
  correctMethod: z.string(),
});

export const EMPTY_REFLECTION: Reflection = { whyMissed: '', concept: '', correctMethod: '' };

export const PARTS = ['whyMissed', 'concept', 'correctMethod'] as const;
export type Part = (typeof PARTS)[number];

export const PART_LABELS: Record<Part, string> = {
  whyMissed: 'Why I missed it',
  concept: 'Concept I forgot',
  correctMethod: 'Correct method',
};

export function hasReflection(reflection: Reflection): boolean {
  return Boolean(reflection.mistakeType) || PARTS.some((part) => reflection[part].trim());
}

/** Just the reflection, out of a log or a form, without the blank space around its texts. */
export function reflectionOf(source: Reflection): Reflection {
  return {
    whyMissed: source.whyMissed.trim(),
    concept: source.concept.trim(),
    correctMethod: source.correctMethod.trim(),
    mistakeType: source.mistakeType,
  };
}

/** Fills only the parts that are still blank, so that reusing never overwrites what was typed. */
export function filledFrom(earlier: Reflection, typed: Reflection): Reflection {
  const filled = { ...typed, mistakeType: typed.mistakeType ?? earlier.mistakeType };
  for (const part of PARTS) if (!typed[part].trim()) filled[part] = earlier[part];
  return filled;
}

export function problemWith(part: Part, text: string): string | undefined {
  return reflectionSchema.shape[part].safeParse(text).error?.issues[0].message;
}
