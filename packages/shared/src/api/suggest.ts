// What the app and the server say to each other about suggestions.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../records/fields';

export const suggestRequestSchema = z.object({
  candidates: z
    .array(z.object({ questionId: idSchema, score: z.number() }))
    .max(LIMITS.suggestionCandidates, `Send at most ${LIMITS.suggestionCandidates} candidates.`),
});
export type SuggestRequest = z.infer<typeof suggestRequestSchema>;

/** Best first. Candidates that the server does not hold are left out. */
export const suggestAnswerSchema = z.object({
  suggestions: z.array(z.object({ questionId: idSchema, reasons: z.array(z.string()) })),
});
export type SuggestAnswer = z.infer<typeof suggestAnswerSchema>;
