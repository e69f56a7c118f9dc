// A question worth reviewing now, and why.

export interface Suggestion {
  questionId: string;
  score: number;
  reasons: string[];
  generatedAt: number;
}
