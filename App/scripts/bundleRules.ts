import path from 'node:path';

const MAX_BYTECODE_BYTES = 4_500_000;

type Bundle = {
  bytes: number;
  /** Relative to the repository's root. */
  sources: string[];
};

export function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function isOurDevCode(source: string): boolean {
  const folders = path.dirname(source).split(path.sep);
  return folders.includes('dev') && !folders.includes('node_modules');
}

/** Why a release bundle may not ship. Empty if it may. */
export function bundleProblems({ bytes, sources }: Bundle): string[] {
  const problems = sources
    .filter(isOurDevCode)
    .map(source => `${source} is for development and must not ship`);
  if (bytes > MAX_BYTECODE_BYTES) {
    problems.push(`the bytecode is over ${megabytes(MAX_BYTECODE_BYTES)}`);
  }
  return problems;
}
