import * as z from 'zod';

import { problemSchema } from '../problem';
import { languageSchema, venueNameSchema } from './places';

/** Strict, so that a misspelt `dryRun` cannot import for real. */
export const importQuerySchema = z.strictObject({
  venueName: venueNameSchema.optional(),
  defaultLang: languageSchema.optional(),
  /** What becomes of translations that the file lacks, where it changes their original. */
  otherLanguages: z.enum(['keep', 'remove']).optional(),
  dryRun: z.stringbool().default(false),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const rowColumnsSchema = z.object({
  row: z.int(),
  id: z.string(),
  columns: z.array(z.string()),
});

/** The answer to `POST /admin/venues/{venueId}/import`. */
export const importReportSchema = z.object({
  dryRun: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  languages: z.array(z.string()),
  /** Languages that the items have and the file lacks. They stay as they were. */
  keptLanguages: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  missingTranslations: z.array(rowColumnsSchema),
  removedTranslations: z.array(
    z.object({ id: z.string(), languages: z.array(z.string()) }),
  ),
  /** Cells whose HTML became plain text. */
  convertedHtml: z.array(rowColumnsSchema),
  items: z.array(
    z.object({
      id: z.string(),
      defaultLang: z.string(),
      active: z.boolean(),
      url: z.string(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Rows are numbered as a spreadsheet program shows them. */
const cellErrorSchema = z.object({
  row: z.int(),
  column: z.string(),
  message: z.string(),
});
export type CellError = z.infer<typeof cellErrorSchema>;

export const importProblemSchema = problemSchema.extend({
  faults: z.array(cellErrorSchema).optional(),
});
