/** One NDEF record. `type` is its ASCII name, such as `T` or `text/plain`. */
export type NdefRecord = { tnf: number; type: string; payload: number[] };

/** A tag as the phone found it. */
export type Tag = {
  /** Uppercase hex. Null when the tag has no stable id. */
  uid: string | null;
  access: 'writable' | 'unformatted' | 'readOnly' | 'unsupported';
  /** The longest message in bytes. Null until the tag is formatted. */
  capacity: number | null;
  records: NdefRecord[];
};

/** What Tapeko writes: a URI record, then an optional text record. */
export type TagMessage = {
  url: string;
  title?: { text: string; lang: string };
};
