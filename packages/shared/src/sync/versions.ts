// The versions of a question that lost to a later edit, kept until the learner decides on them.
import { LIMITS } from '../limits';
import { CONTENT_KEYS, type OtherVersion, type Question } from '../records/question';
import { isNamedByTime, revisionOf } from './edits';
import { jsonBytes, sameJson } from './values';

// Leaves room for the question to be pushed again with its versions.
const KEPT_BYTES = LIMITS.pushBytes * 0.9;

type Content = OtherVersion['content'];

/** Lists every key, so that spreading it over a question also clears what it lacks. */
function contentOf(source: Content): Content {
  return Object.fromEntries(CONTENT_KEYS.map((key) => [key, source[key]])) as Content;
}

function asVersion(question: Question): OtherVersion {
  const { id, at } = revisionOf(question);
  return { id, updatedAt: at, content: contentOf(question) };
}

/** Whether `question` knows of an edit and has since replaced or discarded it. */
function hasDropped(question: Question, editId: string): boolean {
  const stillKept = question.otherVersions?.some((version) => version.id === editId);
  return !stillKept && revisionOf(question).seen.includes(editId);
}

function isUnseenEdit(loser: Question, winner: Question): boolean {
  const [lost, won] = [revisionOf(loser), revisionOf(winner)];
  if (loser.deleted || lost.id === won.id || won.seen.includes(lost.id)) return false;
  // Clients that write no revisions never say what they have seen, so they simply take turns.
  if (isNamedByTime(lost) && isNamedByTime(won)) return false;
  return !sameJson(contentOf(loser), contentOf(winner));
}

/** The other versions of two merged copies, newest first; undefined when there are none. */
export function keptVersions(winner: Question, loser: Question): OtherVersion[] | undefined {
  const candidates = [
    ...(winner.otherVersions ?? []).filter(({ id }) => !hasDropped(loser, id)),
    ...(loser.otherVersions ?? []).filter(({ id }) => !hasDropped(winner, id)),
    ...(isUnseenEdit(loser, winner) ? [asVersion(loser)] : []),
  ];
  if (!candidates.length) return undefined;

  const winningId = revisionOf(winner).id;
  const distinct = candidates
    .sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1))
    .map((version) => [version.id, version] as const);
  let room = KEPT_BYTES - jsonBytes(contentOf(winner));
  const kept = [...new Map(distinct).values()]
    .filter((version) => version.id !== winningId && (room -= jsonBytes(version)) >= 0)
    .slice(0, LIMITS.otherVersions);
  return kept.length ? kept : undefined;
}

/** Not an edit: it leaves `updatedAt` alone, so it cannot undo an edit made elsewhere. */
export function discardVersion(question: Question, editId: string): Question {
  const rest = question.otherVersions?.filter((version) => version.id !== editId);
  return { ...question, otherVersions: rest?.length ? rest : undefined };
}

/** Swaps a kept version with the current one, so neither is lost. Save the result as an edit. */
export function restoreVersion(question: Question, editId: string): Question {
  const versions = question.otherVersions ?? [];
  const restored = versions.find((version) => version.id === editId);
  if (!restored) return question;
  return {
    ...question,
    ...contentOf(restored.content),
    deleted: false,
    otherVersions: [asVersion(question), ...versions.filter((version) => version !== restored)],
  };
}

/** The images that must stay for a question: its own and those of its kept versions. */
export function imagesInUse(question: Question): string[] {
  if (question.deleted) return [];
  const kept = question.otherVersions?.flatMap((version) => version.content.imagePaths);
  return kept ? [...new Set([...question.imagePaths, ...kept])] : question.imagePaths;
}
