type Kill = {
  /** Awaited before each native write. From the fatal one on, it never settles. */
  beforeStep(): Promise<void>;
  killed: Promise<void>;
};

/** Stops the app for good at a step, counted from 1, as a kill does. */
export default function killAtStep(fatalStep: number): Kill {
  let steps = 0;
  let kill: () => void;
  return {
    killed: new Promise(resolve => {
      kill = resolve;
    }),
    async beforeStep() {
      steps += 1;
      if (steps >= fatalStep) await new Promise(() => kill());
    },
  };
}
