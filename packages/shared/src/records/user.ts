// The learner and their settings.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, timestampSchema, timeZoneSchema } from './fields';
import { revisionSchema } from './revision';

export const DEFAULT_SETTINGS = {
  reminderEnabled: false,
  reminderTime: '19:00',
  dailyLimit: 20,
  timezone: 'UTC',
} as const;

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
  timezone: timeZoneSchema,
  pushId: z.string().max(256).optional(),
  revision: revisionSchema.optional(),
});
export type User = z.infer<typeof userSchema>;
