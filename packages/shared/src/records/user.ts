// The learner and their settings.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, timestampSchema, timeZoneSchema } from './fields';
import { stampsSchema } from './stamps';

export const DEFAULT_SETTINGS = {
  reminderEnabled: false,
  reminderTime: '19:00',
  dailyLimit: 20,
  timezone: 'UTC',
} as const;

export const SITTING_SIZES = [10, 20, 'all'] as const;
export type SittingSize = (typeof SITTING_SIZES)[number];
export const USUAL_SITTING_SIZE: SittingSize = 20;

const dailyLimitRange = `The daily limit is a whole number from 0 to ${LIMITS.dailyLimit}.`;

export const userSchema = z.looseObject({
  id: idSchema,
  displayName: limitedText('A name', LIMITS.detailLength).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  reminderEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'The reminder time is HH:MM.'),
  dailyLimit: z
    .number(dailyLimitRange)
    .int(dailyLimitRange)
    .min(0, dailyLimitRange)
    .max(LIMITS.dailyLimit, dailyLimitRange),
  /** How many questions Today offers at a time. */
  sittingSize: z.literal(SITTING_SIZES).optional(),
  timezone: timeZoneSchema,
  pushId: z.string().max(256).optional(),
  stamps: stampsSchema.optional(),
});
export type User = z.infer<typeof userSchema>;
