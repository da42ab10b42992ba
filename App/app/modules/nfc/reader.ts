import type { HeldTag } from '@app/services/nfc';

/** Settles as `step` does, or rejects as soon as the wait is called off. */
export type WhileWaiting = <Result>(step: Promise<Result>) => Promise<Result>;

/** What one platform does to open and close an NFC session. */
export type Reader = {
  waitForTag(whileWaiting: WhileWaiting, prompt: string): Promise<HeldTag>;
  /** Never rejects. */
  close(errorText?: string): Promise<void>;
};
