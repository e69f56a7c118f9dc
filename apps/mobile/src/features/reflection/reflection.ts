// The three parts of a reflection, and what can be asked of one.
import { reflectionSchema, workingSchema, type Reflection } from '@mistake-journal/shared';
import { z } from 'zod';

/** A reflection in a draft, which may be too long to save. */
export const typedReflectionSchema = reflectionSchema.extend({
  whyMissed: z.string(),
  concept: z.string(),
  correctMethod: z.string(),
  methodWorking: workingSchema.optional(),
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
  const hasWords = PARTS.some((part) => reflection[part].trim());
  return hasWords || Boolean(reflection.mistakeType) || hasMethod(reflection);
}

/** In words, as working or as a photo. */
export function hasMethod({ correctMethod, methodWorking, methodImage }: Reflection): boolean {
  return Boolean(correctMethod.trim() || methodWorking || methodImage);
}

export function filesOf({ methodImage }: Reflection): string[] {
  return methodImage ? [methodImage.imagePath] : [];
}

/** Just the reflection, out of a log or a form, without the blank space around its texts. */
export function reflectionOf(source: Reflection): Reflection {
  return {
    whyMissed: source.whyMissed.trim(),
    concept: source.concept.trim(),
    correctMethod: source.correctMethod.trim(),
    methodWorking: source.methodWorking,
    methodImage: source.methodImage,
    mistakeType: source.mistakeType,
  };
}

/** Fills only the parts that are still blank, so that reusing never overwrites what was typed. */
export function filledFrom(earlier: Reflection, typed: Reflection): Reflection {
  const filled = {
    ...typed,
    mistakeType: typed.mistakeType ?? earlier.mistakeType,
    methodWorking: typed.methodWorking ?? earlier.methodWorking,
    methodImage: typed.methodImage ?? earlier.methodImage,
  };
  for (const part of PARTS) if (!typed[part].trim()) filled[part] = earlier[part];
  return filled;
}

/** One reflection with the words of both. */
export function followedBy(first: Reflection, second: Reflection): Reflection {
  const both = { ...first, methodImage: first.methodImage ?? second.methodImage };
  for (const part of PARTS)
    both[part] = [...new Set([first[part], second[part]])].filter(Boolean).join('\n');
  return both;
}

/** The latest that was said for each part, out of reflections that come oldest first. */
export function latestParts(reflections: readonly Reflection[]): Reflection {
  // A method that has been rewritten since does not get its old working or photo back.
  const { methodWorking, methodImage } = reflections.findLast(hasMethod) ?? EMPTY_REFLECTION;
  const latest = reflections.reduceRight(
    (later, earlier) => filledFrom(earlier, later),
    EMPTY_REFLECTION,
  );
  return { ...latest, methodWorking, methodImage };
}

export function problemWith(part: Part, text: string): string | undefined {
  return reflectionSchema.shape[part].safeParse(text).error?.issues[0].message;
}
