/** Adds a line, such as `Played: …`, to the phone's output log. */
export type Print = (line: string) => void;
