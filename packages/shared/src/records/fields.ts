// Field schemas that several records share.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { isTimeZone } from '../rules/localDay';
import { countCharacters } from '../rules/text';
import { keptVersionsSchema, stampsSchema } from './stamps';

const END_OF_YEAR_9999 = 253_402_300_799_999;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'An id is a UUID.');
export const timestampSchema = z.number().int().min(0).max(END_OF_YEAR_9999);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'The time zone is unknown.');

/** Text with a limit whose message names the field. */
export function limitedText(name: string, limit: number = LIMITS.textLength): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= limit || countCharacters(text) <= limit,
      `${name} can have at most ${limit.toLocaleString('en-GB')} characters.`,
    );
}

export const syncedFields = {
  id: idSchema,
  ownerId: z.string().max(64).default(''),
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
  stamps: stampsSchema.optional(),
  keptVersions: keptVersionsSchema.optional(),
};

export const imagePathSchema = z
  .string()
  .regex(/^[\w-][\w.-]{0,99}$/, 'An image path is a plain file name.');
