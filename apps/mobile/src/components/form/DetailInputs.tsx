// Subject, chapter, exam range, tags and notebooks, for one question or a whole batch.
import { useMemo, type ReactNode } from 'react';
import { chaptersOf, type Details, type Problems } from '../../features/form/details';
import { selectKnownDetails, selectQuestions } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { NotebookPicker } from '../notebooks/NotebookPicker';
import { NameField } from './NameField';
import { TagField } from './TagField';

interface Props {
  details: Details;
  problems: Problems;
  onChange: (details: Partial<Details>) => void;
}

export function DetailInputs({ details, problems, onChange }: Props): ReactNode {
  const questions = useAppSelector(selectQuestions);
  const known = useAppSelector(selectKnownDetails);
  const { subject, chapter, examRange, tags, tagText, notebookIds } = details;
  const chapters = useMemo(() => chaptersOf(questions, subject), [questions, subject]);
  return (
    <>
      <NameField
        label="Subject"
        placeholder="Maths, Chemistry…"
        value={subject}
        known={known.subjects}
        problem={problems.subject}
        onChange={(name) => onChange({ subject: name })}
      />
      <NameField
        label="Exam range"
        placeholder="Mock 2, Midterm…"
        value={examRange}
        known={known.examRanges}
        problem={problems.examRange}
        onChange={(name) => onChange({ examRange: name })}
      />
      <NameField
        label="Chapter"
        placeholder="Calculus, Forces…"
        value={chapter}
        known={chapters}
        problem={problems.chapter}
        onChange={(name) => onChange({ chapter: name })}
      />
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
