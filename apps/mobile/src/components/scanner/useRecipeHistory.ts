// A recipe being edited, with undo.
import type { Recipe } from '@mistake-journal/shared';
import { useCallback, useState } from 'react';

export interface RecipeHistory {
  recipe: Recipe;
  /** Changes in a row with the same `run`, such as key presses on one handle, undo as one. */
  change(edit: (recipe: Recipe) => Recipe, run?: number): void;
  undo?: () => void;
}

export function useRecipeHistory(first: Recipe): RecipeHistory {
  const [steps, setSteps] = useState<{ recipe: Recipe; run?: number }[]>([{ recipe: first }]);

  const change = useCallback<RecipeHistory['change']>((edit, run) => {
    setSteps(([last, ...earlier]) => {
      const recipe = edit(last.recipe);
      if (JSON.stringify(recipe) === JSON.stringify(last.recipe)) return [last, ...earlier];
      const continuesRun = run !== undefined && run === last.run;
      return [{ recipe, run }, ...(continuesRun ? [] : [last]), ...earlier];
    });
  }, []);

  const undo = () => setSteps((all) => (all.length > 1 ? all.slice(1) : all));
  return { recipe: steps[0].recipe, change, undo: steps.length > 1 ? undo : undefined };
}
