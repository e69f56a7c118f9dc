// A question's marks, the built-in one first.
import type { Question } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { selectMarks } from '../../features/journal/selectors';
import { IMPORTANT_MARK } from '../../features/marks/markActions';
import { useAppSelector } from '../../store/hooks';
import { Badge } from '../Chip';
import { markIcon } from './markIcons';

export function MarkBadges(props: { question: Question; most?: number }): ReactNode {
  const { question, most = Infinity } = props;
  const own = useAppSelector(selectMarks).filter(({ id }) => question.markIds.includes(id));
  const marks = question.important ? [IMPORTANT_MARK, ...own] : own;
  return (
    <>
      {marks.slice(0, most).map(({ icon, label }, index) => (
        <Badge key={index} icon={markIcon(icon)} label={label} tone="amber" />
      ))}
      {marks.length > most && <Badge label={`+${marks.length - most}`} tone="amber" />}
    </>
  );
}
