/** Adds a line, such as `Played: …`, to the log of what the phone put out. */
export type Print = (line: string) => void;
