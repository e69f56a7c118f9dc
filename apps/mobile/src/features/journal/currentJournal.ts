import type { Journal } from '../../storage/Journal';

let current: Journal;
export const currentJournal = (): Journal => current;
export const setCurrentJournal = (journal: Journal): void => void (current = journal);
