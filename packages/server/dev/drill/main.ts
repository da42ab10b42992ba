// Faults that are too slow or too random for the tests. Any broken promise throws.
import { withScratchDatabase } from '../postgres';
import { drillBadBodies } from './badBodies';
import { drillCrashes } from './crashes';

await withScratchDatabase(drillBadBodies);
await withScratchDatabase(drillCrashes);
