import * as z from 'zod';

/** One NDEF record. `type` is its ASCII name, such as `T` or `text/plain`. */
const ndefRecordSchema = z.object({
  tnf: z.int(),
  type: z.string(),
  payload: z.array(z.int()),
});
export type NdefRecord = z.infer<typeof ndefRecordSchema>;

/** A tag as the phone read it. */
export const tagSchema = z.object({
  /** Uppercase hex. Null when the tag has no stable id. */
  uid: z.string().nullable(),
  access: z.enum(['writable', 'unformatted', 'readOnly', 'unsupported']),
  /** The longest message in bytes. Null until the tag is formatted. */
  capacity: z.int().nullable(),
  records: z.array(ndefRecordSchema),
});
export type Tag = z.infer<typeof tagSchema>;

/** What Tapeko writes: a URI record, then an optional text record. */
export type TagMessage = {
  url: string;
  title?: { text: string; lang: string };
};
