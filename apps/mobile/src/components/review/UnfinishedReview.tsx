// Leads back into a sitting that was closed or killed part-way.
import { router, useIsFocused } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { selectIsUnfinished, selectPlace } from '../../features/review/selectors';
import { endSitting } from '../../features/review/sittingActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

export function UnfinishedReview({ now }: { now: number }): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const place = useAppSelector((state) =>
    isFocused && selectIsUnfinished(state) ? selectPlace(state, now) : undefined,
  );
  if (!place) return null;
  return (
    <Banner
      tone="violet"
      icon={History}
      message={`You stopped a review at question ${place.number} of ${place.total}.`}
    >
      <TextButton label="Dismiss" tone="plain" onPress={() => dispatch(endSitting())} />
      <TextButton label="Continue review" onPress={() => router.navigate('/review')} />
    </Banner>
  );
}
