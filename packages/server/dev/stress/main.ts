// Stress tests that are too slow or too random for `npm test`. A failed check throws.
import { withScratchDatabase } from '../postgres';
import { stressWithBadBodies } from './badBodies';
import { stressWithCrashes } from './crashes';

await withScratchDatabase(stressWithBadBodies);
await withScratchDatabase(stressWithCrashes);
