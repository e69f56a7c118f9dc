// How often the first try was right, week by week, and how much falls due in the coming days.
import { counted, FEWEST_TRIES, successOf, type Week } from '@mistake-journal/shared';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Hint, Text } from '../Text';
import { BarChart, type Bar } from './BarChart';

const dayWords = (day: number, pattern: string): string =>
  format(addDays(new Date(1970, 0, 1, 12), day), pattern);

const percent = (share: number): string => `${Math.round(100 * share)}%`;

function successWords(weeks: Week[]): string {
  const [before, latest] = weeks.slice(-2);
  const [was, is] = [successOf(before), successOf(latest)];
  if (is === undefined) {
    return `Too little to tell for the last 7 days: it takes ${FEWEST_TRIES} reviews, and you have done ${latest.tries}.`;
  }
  const now = `You got ${latest.passes} of ${latest.tries} right first time in the last 7 days`;
  if (was === undefined) return `${now}.`;
  if (percent(was) === percent(is)) return `${now}, the same share as the week before.`;
  return `${now}: ${percent(is)}, ${is > was ? 'up' : 'down'} from ${percent(was)}.`;
}

export function SuccessChart({ weeks }: { weeks: Week[] }): ReactNode {
  const bars = weeks.map((week, index): Bar => {
    const size = successOf(week);
    const result = size === undefined ? 'too few reviews' : `${percent(size)} of ${week.tries}`;
    return {
      size,
      value: size === undefined ? '–' : percent(size),
      name: `${dayWords(week.lastDay, 'd')}\n${dayWords(week.lastDay, 'MMM')}`,
      words: `week to ${dayWords(week.lastDay, 'd MMMM')}: ${result}`,
      isNow: index === weeks.length - 1,
    };
  });
  return (
    <Card>
      <Text look="subheading">Right first time</Text>
      <Hint>{successWords(weeks)}</Hint>
      {bars.some(({ size }) => size !== undefined) && (
        <BarChart label="Right first time, by week" bars={bars} />
      )}
    </Card>
  );
}

function loadWords([now, ...later]: number[], today: number): string {
  const total = later.reduce((sum, count) => sum + count, 0);
  if (!total)
    return now
      ? `${now} due today, and nothing after that yet.`
      : 'Nothing falls due in the next two weeks.';
  const most = Math.max(...later);
  const busiest = dayWords(today + 1 + later.indexOf(most), 'EEE d MMM');
  return `${now} to revisit today and ${total} after that. The busiest day ahead is ${busiest}, with ${most}.`;
}

export function LoadChart({ load, today }: { load: number[]; today: number }): ReactNode {
  const most = Math.max(...load);
  // A backlog would flatten every other bar, so today's is cut off at twice the next tallest.
  const tallest = Math.min(most, 2 * Math.max(...load.slice(1)) || most);
  const bars = load.map((count, ahead): Bar => ({
    size: count / tallest,
    value: count < 1000 ? String(count) : `${Math.round(count / 1000)}k`,
    name: `${dayWords(today + ahead, 'EEEEE')}\n${dayWords(today + ahead, 'd')}`,
    words: `${ahead ? dayWords(today + ahead, 'EEEE d') : 'today'}: ${counted(count, 'question')}`,
    isNow: ahead === 0,
  }));
  return (
    <Card>
      <Text look="subheading">The next two weeks</Text>
      <Hint>{loadWords(load, today)}</Hint>
      {most > 0 && <BarChart label="Questions due, by day" bars={bars} />}
    </Card>
  );
}
