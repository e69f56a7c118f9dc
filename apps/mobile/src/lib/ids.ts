// Names for new records and files.
import { randomUUID } from 'expo-crypto';

export function newId(): string {
  return randomUUID();
}

export function newImagePath(): string {
  return `${newId()}.jpg`;
}
