/** Lengths count UTF-16 units, as a text field's `maxLength` does. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_LABEL_LENGTH = 60;
export const MAX_TYPED_MEMO_LENGTH = 5000;

export const MAX_RECORDING_MS = 5 * 60 * 1000;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
