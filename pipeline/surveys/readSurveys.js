import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readJson } from '../source/readFile.js';
import { SOURCE_FILES } from '../source/sourceFiles.js';

const Survey = z.object({
  id: z.string().regex(/^\w+$/),
  title: z.string(),
  latlong: z.tuple([z.number(), z.number()]),
});

// As published, a few surveys have no usable title or position.
const Surveys = z
  .record(z.string(), Survey.nullable().catch(null))
  .transform((byId) => Object.values(byId))
  .refine((all) => all.length === 0 || all.some(Boolean), 'no survey has a title and a latlong')
  .transform((all) => all.filter(Boolean));

/** The Library's survey locations, or none where the source folder lacks the file. */
export function readSurveys(sourceDir) {
  const file = join(sourceDir, SOURCE_FILES.surveys);
  return existsSync(file) ? readJson(file, Surveys) : [];
}
