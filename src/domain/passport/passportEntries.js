// What the entries of a passport file may hold. Each message finishes "The field of entry 2 …".
import { z } from 'zod';
import {
  TAKEAWAY_LIMIT,
  takeawayFields,
  takeawayProblem,
  takeawaysOf,
  tidyLine,
} from './takeaways.js';
import { ERAS } from './visitEras.js';

const LONGEST_NAME = 500;
const KNOWN_PART = /^(?:day|style|era|name|order|stop:.+|[\da-f-]{36})$/s;

const text = z.string('is missing or is not text').overwrite(tidyLine);
const label = text.max(LONGEST_NAME, 'is too long');
const name = label.min(1, 'is empty');
const takeaway = text.refine(
  (words) => !takeawayProblem(words),
  `is over ${TAKEAWAY_LIMIT} characters`,
);

// Other programs write a space for the T, and leave the colon out of the offset.
const time = text
  .overwrite((typed) => typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, error: 'is not a time like 2024-03-04T20:00:00Z' }))
  .transform((iso) => new Date(iso).toISOString());

const orBlank = (schema) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.normalize().trim() : value) || null,
    schema.nullable(),
  );

/** Stops at the first wrong item, where z.array would describe each of a million. */
const listOf = (schema) =>
  z.custom(Array.isArray, 'is not a list').transform((items, context) => {
    const read = [];
    for (const item of items) {
      const { data, error } = schema.safeParse(item);
      if (error) {
        context.addIssue(error.issues[0].message);
        return z.NEVER;
      }
      read.push(data);
    }
    return read;
  });

const editedAt = z
  .custom((value) => value?.constructor === Object, 'is not a set of times')
  .transform((times) => Object.entries(times).filter(([part]) => KNOWN_PART.test(part)))
  .pipe(listOf(z.tuple([z.string(), time])))
  .transform((times) => Object.fromEntries(times))
  .default(() => ({}));

const naming = { placeId: name, placeName: name, locality: label };

const visit = z
  .object(
    {
      id: name,
      ...naming,
      visitedAt: time,
      day: text.check(z.iso.date('is not a date like 2024-03-04')),
      takeaway,
      otherTakeaways: listOf(takeaway).default([]),
      style: orBlank(label),
      era: orBlank(z.enum(ERAS, "is not on the app's list")),
      editedAt,
    },
    'is not a visit',
  )
  .transform((mark) => Object.assign(mark, takeawayFields(takeawaysOf(mark))));

const stops = listOf(z.object(naming, 'holds something that is not a place')).transform((all) => [
  ...new Map(all.map((stop) => [stop.placeId, stop])).values(),
]);

/** Each section of the file: what one of its entries is called, and the schema that reads it. */
export const SECTIONS = {
  visits: { noun: 'entry', schema: visit },
  lists: { noun: 'list', schema: z.object({ id: name, name, stops, editedAt }, 'is not a list') },
  deletions: {
    noun: 'deletion',
    schema: z.object({ id: name, deletedAt: time }, 'is not a deletion'),
  },
};
