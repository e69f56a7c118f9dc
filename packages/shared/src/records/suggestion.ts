// A question worth reviewing now, and why.
import { z } from 'zod';

export const suggestionSchema = z.object({
  questionId: z.string(),
  score: z.number(),
  reasons: z.string().array(),
  generatedAt: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
