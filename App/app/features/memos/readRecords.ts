import type { z } from 'zod';

import { parseJson } from '@tapeko/data/parseJson';

import type { StorageService } from '@app/services/storage';

export type Records<Value> = { records: Value[]; unreadableIds: string[] };

/** Reading in batches lets a scan or a press through while a large library loads. */
const BATCH_SIZE = 250;

/** Reads every `<prefix><id>` key. An unreadable record is left where it is. */
export default async function readRecords<Value>(
  storage: StorageService,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Records<Value>> {
  const keys = (await storage.keys()).filter(key => key.startsWith(prefix));
  const result: Records<Value> = { records: [], unreadableIds: [] };

  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const batch = await storage.getMany(keys.slice(start, start + BATCH_SIZE));
    for (const [key, text] of Object.entries(batch)) {
      const record = parseJson(schema, text);
      if (record) result.records.push(record);
      else result.unreadableIds.push(key.slice(prefix.length));
    }
  }
  return result;
}
