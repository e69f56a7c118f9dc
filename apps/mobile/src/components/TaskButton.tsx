// A raised button that keeps the problem of what it ran in view, just above itself.
import type { ComponentProps, ReactNode } from 'react';
import { ProblemLine } from './Field';
import { RaisedButton } from './RaisedButton';
import { useTask } from './useTask';

export function TaskButton({
  onPress,
  busy,
  ...rest
}: ComponentProps<typeof RaisedButton>): ReactNode {
  const task = useTask();
  return (
    <>
      <ProblemLine problem={task.problem} />
      <RaisedButton {...rest} busy={busy || task.busy} onPress={() => task.run(onPress)} />
    </>
  );
}
