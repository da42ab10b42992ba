import {
  fromBase64,
  fromBase64url,
  toBase64,
  toBase64url,
} from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';

/** Each encryption gets a random nonce, which is put in front of the ciphertext. */
const cipher = managedNonce(xchacha20poly1305);

/** Random bytes as text that is safe in a link. The default length makes a key. */
export function randomToken(bytes = 32): string {
  return toBase64url(randomBytes(bytes));
}

/**
 * Returns base64. `context` says what the bytes are, and decrypting needs the same
 * one, so the server cannot pass one memo's data off as another's.
 */
export function encrypt(
  key: string,
  context: string,
  bytes: Uint8Array,
): string {
  return toBase64(
    cipher(fromBase64url(key), utf8fromStringLoose(context)).encrypt(bytes),
  );
}

/** Throws if the key or the context is wrong, or the data was changed. */
export function decrypt(
  key: string,
  context: string,
  data: string,
): Uint8Array {
  return cipher(fromBase64url(key), utf8fromStringLoose(context)).decrypt(
    fromBase64(data),
  );
}

export function encryptText(
  key: string,
  context: string,
  text: string,
): string {
  return encrypt(key, context, utf8fromStringLoose(text));
}

export function decryptText(
  key: string,
  context: string,
  data: string,
): string {
  return utf8toString(decrypt(key, context, data));
}
