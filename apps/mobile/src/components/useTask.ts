// Runs what a screen's controls start, one thing at a time, and keeps its problem for the screen to show.
import { useRef, useState } from 'react';
import { describeProblem } from '../lib/problems';

export interface Task {
  run(work: () => unknown): void;
  busy: boolean;
  problem?: string;
}

export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false });
  // State would change too late to stop a second control, or a field's Enter key.
  const isRunning = useRef(false);

  async function run(work: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, problem: describeProblem(error) });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run: (work) => void run(work) };
}
