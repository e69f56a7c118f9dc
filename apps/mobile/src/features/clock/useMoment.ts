// The present, kept fresh while its screen is on top: as time passes, and on resume.
import type { Moment } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { deviceMoment } from '../../lib/deviceTime';

const TICK_MS = 15_000;

export function useMoment(): Moment {
  const [moment, setMoment] = useState(deviceMoment);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => {
        const next = deviceMoment();
        // Skipping a refresh that is a moment old spares a new screen its second render.
        setMoment((last) => (Math.abs(next.now - last.now) < 1000 ? last : next));
      };
      refresh();
      const timer = setInterval(refresh, TICK_MS);
      const resumed = AppState.addEventListener('change', refresh);
      return () => {
        clearInterval(timer);
        resumed.remove();
      };
    }, []),
  );
  return moment;
}
