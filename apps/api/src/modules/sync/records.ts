// Reads and writes an owner's records. It goes past Mongoose's casting, which would triple the cost.
import { changeKey, imagesInUse, wipeTimeOf } from '@mistake-journal/shared';
import type { Change, ListKind, Question, ReviewLog } from '@mistake-journal/shared';
import type { ClientSession, mongo } from 'mongoose';
import { RecordModel, type RecordDocument } from '../../models/record.model';

export type StoredText = Pick<RecordDocument, 'kind' | 'stamp' | 'json'>;

export const records = (): mongo.Collection<RecordDocument> =>
  RecordModel.db.db!.collection(RecordModel.collection.name);

// Large enough for any usual answer to come in one round trip.
const READ = { projection: { _id: 0, kind: 1, stamp: 1, json: 1 }, batchSize: 20_000 };

export async function findRecords(
  ownerId: string,
  keys: string[],
  session?: ClientSession,
): Promise<Change[]> {
  const filter = { ownerId, _id: { $in: keys.map((key) => `${ownerId}/${key}`) } };
  const found = await records()
    .find(filter, { ...READ, session, hint: '_id_' })
    .toArray();
  return found.map(({ kind, json }) => ({ kind, record: JSON.parse(json) }));
}

export async function findQuestions(ownerId: string, ids: string[]): Promise<Question[]> {
  const keys = ids.map((id) => changeKey('questions', id));
  return (await findRecords(ownerId, keys)).map(({ record }) => record as Question);
}

/** In no order, deleted ones included. */
export async function findLogs(
  ownerId: string,
  questionIds: string[],
  session?: ClientSession,
): Promise<ReviewLog[]> {
  const filter = { ownerId, questionId: { $in: questionIds, $exists: true } };
  const found = await records()
    .find(filter, { ...READ, session, hint: { ownerId: 1, questionId: 1 } })
    .toArray();
  return found.map(({ json }) => JSON.parse(json));
}

export async function isImageInUse(
  ownerId: string,
  path: string,
  session: ClientSession,
): Promise<boolean> {
  const options = { session, projection: { _id: 1 }, hint: { ownerId: 1, images: 1 } };
  return (await records().findOne({ ownerId, images: path }, options)) !== null;
}

/** Oldest first. It stops short of `limit` where the records outgrow one 16 MB reply. */
export function findStamped(
  ownerId: string,
  { after, limit }: { after: number; limit: number },
  session: ClientSession,
): Promise<StoredText[]> {
  const page = { ...READ, limit, batchSize: limit, singleBatch: true, sort: { stamp: 1 } } as const;
  return records()
    .find({ ownerId, stamp: { $gt: after } }, { ...page, session })
    .toArray();
}

export function toDocument(ownerId: string, change: Change, stamp: number): RecordDocument {
  const images = imagesInUse(change.record);
  const wipeAt = wipeTimeOf(change.record);
  return {
    _id: `${ownerId}/${changeKey(change.kind, change.record.id)}`,
    ownerId,
    kind: change.kind as ListKind,
    stamp,
    json: JSON.stringify(change.record),
    ...(change.kind === 'reviewLogs' && { questionId: change.record.questionId }),
    ...(images.length > 0 && { images }),
    ...(wipeAt !== undefined && { wipeAt }),
  };
}

export interface DocumentWrite {
  document: RecordDocument;
  isNew: boolean;
}

export async function writeDocuments(
  writes: DocumentWrite[],
  session: ClientSession,
): Promise<void> {
  if (!writes.length) return;
  const operations = writes.map(({ document, isNew }) => {
    const { _id, ownerId } = document;
    return isNew
      ? { insertOne: { document } }
      : { replaceOne: { filter: { _id, ownerId }, replacement: document } };
  });
  await records().bulkWrite(operations, { session, ordered: false });
}
