export const SPEECH_RATES = [
  { name: 'slowest', rate: 0.5 },
  { name: 'slow', rate: 0.75 },
  { name: 'normal', rate: 1 },
  { name: 'fast', rate: 1.25 },
  { name: 'fastest', rate: 1.5 },
] as const;

export function nameOfRate(
  rate: number,
): (typeof SPEECH_RATES)[number]['name'] {
  return SPEECH_RATES.find(step => step.rate >= rate)?.name ?? 'fastest';
}
