// Subject, chapter, exam range, tags and notebooks, for one question or a whole batch.
import { useMemo, type ReactNode } from 'react';
import { chaptersOf, type Details, type Problems } from '../../features/form/details';
import { selectKnownDetails, selectQuestions } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { NotebookPicker } from '../notebooks/NotebookPicker';
import { NameField } from './NameField';
import { TagField } from './TagField';

const NAMES = [
  { key: 'subject', label: 'Subject', placeholder: 'Maths, Chemistry…' },
  { key: 'examRange', label: 'Exam range', placeholder: 'Mock 2, Midterm…' },
  { key: 'chapter', label: 'Chapter', placeholder: 'Calculus, Forces…' },
] as const;

interface Props {
  details: Details;
  problems: Problems;
  onChange: (details: Partial<Details>) => void;
}

export function DetailInputs({ details, problems, onChange }: Props): ReactNode {
  const questions = useAppSelector(selectQuestions);
  const known = useAppSelector(selectKnownDetails);
  const { subject, tags, tagText, notebookIds } = details;
  const chapters = useMemo(() => chaptersOf(questions, subject), [questions, subject]);
  const offers = { subject: known.subjects, examRange: known.examRanges, chapter: chapters };
  return (
    <>
      {NAMES.map(({ key, ...words }) => (
        <NameField
          key={key}
          {...words}
          value={details[key]}
          known={offers[key]}
          problem={problems[key]}
          onChange={(name) => onChange({ [key]: name })}
        />
      ))}
      <TagField
        tags={tags}
        tagText={tagText}
        known={known.tags}
        problem={problems.tags}
        onChange={onChange}
      />
      <NotebookPicker value={notebookIds} onChange={(ids) => onChange({ notebookIds: ids })} />
    </>
  );
}
