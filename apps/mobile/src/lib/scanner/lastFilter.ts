// The filter that was used last on this device, which the next scan starts with.
import { SCAN_FILTERS, type ScanFilter } from '@mistake-journal/shared';
import { keyValue } from '../keyValue';

const KEY = 'scanner/filter';

export async function lastFilter(): Promise<ScanFilter> {
  const [stored] = await keyValue.getMany([KEY]);
  return SCAN_FILTERS.find((filter) => filter === stored) ?? 'clean';
}

export function rememberFilter(filter: ScanFilter): Promise<void> {
  return keyValue.setMany([[KEY, filter]]);
}
