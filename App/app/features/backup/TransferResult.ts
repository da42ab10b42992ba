/** What to tell the user about a finished backup or restore. */
export type TransferResult = {
  title: string;
  message: string;
  /** What the job had to leave undone. */
  warning?: string;
};
