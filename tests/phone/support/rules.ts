// The shared rules applied to a journal, for running in two engines.
import * as rules from '../../../packages/shared/src';
import { foldForSearch } from '../../../apps/mobile/src/features/library/foldForSearch';

export default function apply({ questions: stored, reviewLogs, moment, texts }) {
  const logsOf = (id) => reviewLogs.filter((log) => log.questionId === id).sort(rules.compareLogs);
  const questions = stored.map((question) => rules.questionSchema.parse(question));
  const { due, fresh } = rules.todayList(questions, moment, 5);
  const [first] = questions;
  const edited = (fields, after) =>
    rules.changeOf('questions', { ...first, ...fields, updatedAt: first.updatedAt + after });
  return {
    schedules: questions.map((question) => rules.replayLogs(question, logsOf(question.id))),
    today: [...due, ...fresh].map(({ id }) => id),
    suggestions: rules.localSuggestions(questions, logsOf, moment, 10),
    memory: questions.map((question) => rules.assess(question, logsOf(question.id), moment.now)),
    merged: rules.mergeChanges(edited({ text: 'a' }, 1), edited({ text: 'b' }, 2)),
    texts: texts.map((text) => [
      rules.parseTags(text),
      rules.nameKey(text),
      rules.withDirections(text),
      foldForSearch(text),
    ]),
  };
}
