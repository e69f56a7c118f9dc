// A record taken apart into the parts that merge one by one, and put together again.
import type { KeptVersion, Stamped } from '../records/stamps';
import { sameJson, withoutEmpty } from './values';

export interface MergeRules {
  /**
   * Lists that merge member by member. With `by`, the members are objects that this property tells
   * apart, each of their properties is a part, and the list is left out when it is empty.
   */
  lists?: Record<string, { by?: string; whileDeleted?: string }>;
  /** Texts of which the loser of a conflict is kept. */
  texts?: readonly string[];
  /** Fields whose edit brings a deleted record back. */
  content?: readonly string[];
}

export type Mergeable = Stamped & { id: string; keptVersions?: KeptVersion[] } & Fields;
export type Fields = Record<string, unknown>;

export interface Part {
  at: number;
  value?: unknown;
}

/** Keys are `field`, `list` (its order), `list/member` and `list/member/property`. */
export interface Parts {
  base: number;
  byKey: Map<string, Part>;
}

/** Less than any edit's distance from the one before, and exact in floating point. */
export const INSTANT = 1 / 1024;

const NOT_PARTS = new Set(['id', 'ownerId', 'updatedAt', 'stamps', 'keptVersions', 'srs']);

const escape = (name: string): string => name.replace(/%/g, '%25').replace(/\//g, '%2F');
const unescape = (name: string): string => name.replace(/%2F/g, '/').replace(/%25/g, '%');

export const baseOf = ({ stamps, updatedAt }: Stamped): number => stamps?.base ?? updatedAt;

export function partOf({ base, byKey }: Parts, key: string): Part {
  return byKey.get(key) ?? { at: base };
}

export function valuesOf(record: Fields, { lists = {} }: MergeRules): Map<string, unknown> {
  const values = new Map<string, unknown>();
  const listed = Object.entries(lists).flatMap(([name, { whileDeleted }]) => [name, whileDeleted]);
  for (const [name, value] of Object.entries(record)) {
    if (value === undefined || NOT_PARTS.has(name) || listed.includes(name)) continue;
    values.set(escape(name), value);
  }
  for (const [list, { by, whileDeleted }] of Object.entries(lists)) {
    const members = [record[list], whileDeleted && record[whileDeleted]].filter(Array.isArray);
    const order = members.flat().map((member: Fields) => {
      const name = escape(String(by ? member[by] : member));
      values.set(`${list}/${name}`, true);
      for (const [property, value] of by ? Object.entries(member) : []) {
        if (property === by || value === undefined) continue;
        values.set(`${list}/${name}/${escape(property)}`, value);
      }
      return name;
    });
    values.set(list, [...new Set(order)]);
  }
  return values;
}

export function takeApart(record: Mergeable, rules: MergeRules): Parts {
  const base = baseOf(record);
  const { parts = {}, orders = {} } = record.stamps ?? {};
  const values = new Map([...valuesOf(record, rules), ...Object.entries(orders)]);
  const byKey = new Map<string, Part>();
  values.forEach((value, key) => byKey.set(key, { at: base, value }));
  for (const [key, at] of Object.entries(parts)) byKey.set(key, { at, value: values.get(key) });
  return { base, byKey };
}

/** In the order that the list was last given; members added since follow, oldest first. */
function membersOf(list: string, parts: Parts): string[] {
  const order = (partOf(parts, list).value ?? []) as string[];
  const members = [...parts.byKey].flatMap(([key, { at, value }]) => {
    const [field, name, property] = key.split('/');
    const isMember = field === list && name !== undefined && property === undefined && value;
    return isMember ? { name, at, place: order.includes(name) ? order.indexOf(name) : 1e9 } : [];
  });
  return members
    .sort((a, b) => a.place - b.place || a.at - b.at || (a.name < b.name ? -1 : 1))
    .map(({ name }) => name);
}

/** `frame` gives whatever is not a part. */
export function putTogether<R extends Mergeable>(frame: R, parts: Parts, rules: MergeRules): R {
  const { base, byKey } = parts;
  const lists = new Map(Object.entries(rules.lists ?? {}));
  const fields = Object.entries(frame).filter(([name]) => NOT_PARTS.has(name));
  const properties = new Map<string, [string, unknown][]>();
  const stamped: [string, number][] = [];
  for (const key of [...byKey.keys()].sort()) {
    const { at, value } = partOf(parts, key);
    const [field, name, property] = key.split('/');
    const member = `${field}/${name}`;
    if (property !== undefined && !partOf(parts, member).value) continue;
    if (at > base) stamped.push([key, at]);
    if (value === undefined) continue;
    if (property !== undefined) {
      properties.set(member, [...(properties.get(member) ?? []), [unescape(property), value]]);
    } else if (name === undefined && !lists.has(field)) fields.push([unescape(field), value]);
  }

  const orders: Record<string, string[]> = {};
  for (const [list, { by, whileDeleted }] of lists) {
    const names = membersOf(list, parts);
    const order = (partOf(parts, list).value ?? []) as string[];
    if (!sameJson(order, names)) orders[list] = order;
    const members = names.map((name) =>
      by
        ? Object.fromEntries([[by, unescape(name)], ...(properties.get(`${list}/${name}`) ?? [])])
        : unescape(name),
    );
    if (whileDeleted && members.length && partOf(parts, 'deleted').value) {
      fields.push([list, []], [whileDeleted, members]);
    } else if (!by || members.length) fields.push([list, members]);
  }

  const { updatedAt: at } = frame;
  const stamps = withoutEmpty({
    ...frame.stamps,
    at,
    base: base === at ? undefined : base,
    parts: Object.fromEntries(stamped),
    orders,
  });
  return Object.fromEntries([...fields, ['stamps', stamps]]) as R;
}
