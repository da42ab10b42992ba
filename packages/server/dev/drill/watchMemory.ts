import { execFileSync } from 'node:child_process';

const SAMPLE_EVERY_MS = 50;

function memoryWithChildrenMb(pid: number): number {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,rss=']).toString();
  let kilobytes = 0;
  for (const line of table.split('\n')) {
    const [own, parent, resident = 0] = line.trim().split(/ +/).map(Number);
    if (own === pid || parent === pid) kilobytes += resident;
  }
  return Math.round(kilobytes / 1024);
}

type MemoryWatch = { peakMb: () => number; stop: () => void };

/** Samples a server together with its xlsx reader. */
export function watchMemory(pid: number): MemoryWatch {
  let peakMb = 0;
  const timer = setInterval(() => {
    peakMb = Math.max(peakMb, memoryWithChildrenMb(pid));
  }, SAMPLE_EVERY_MS);
  return { peakMb: () => peakMb, stop: () => clearInterval(timer) };
}
