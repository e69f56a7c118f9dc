// Keeps a value as it was while a finger or the pointer is on a view, and for a moment afterwards.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Long enough for the tap that follows a scroll. */
const HOLD_AFTER_LIFT_MS = 2000;

export function useHeldStill<Value>(value: Value): [Value, ViewProps] {
  const isFocused = useIsFocused();
  const [hold, setHold] = useState<{ value: Value; isLifted: boolean }>();

  useEffect(() => {
    if (!isFocused) return setHold(undefined);
    if (!hold?.isLifted) return undefined;
    const timer = setTimeout(() => setHold(undefined), HOLD_AFTER_LIFT_MS);
    return () => clearTimeout(timer);
  }, [hold, isFocused]);

  const grab = (): void => setHold((held) => ({ value: held?.value ?? value, isLifted: false }));
  const lift = (): void => setHold((held) => held && { ...held, isLifted: true });
  return [
    hold?.value ?? value,
    {
      onTouchStart: grab,
      onPointerEnter: grab,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerLeave: lift,
    },
  ];
}
