import { createHash, randomBytes } from 'node:crypto';

/** 128 random bits in 22 URL-safe characters. */
export function randomId(): string {
  return randomBytes(16).toString('base64url');
}

/** Tokens and keys are random, so a fast hash without salt protects them. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
