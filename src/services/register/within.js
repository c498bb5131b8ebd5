import { boxesAround } from '../../utils/geo.js';
import { measuredFrom } from './nearby.js';
import { SUMMARY_COLUMNS, toSummary } from './places.js';

const IN_BOX = `SELECT ${SUMMARY_COLUMNS} FROM Place WHERE lon BETWEEN ? AND ? AND lat BETWEEN ? AND ?`;

/** Summaries of the places within a radius, nearest first, with `meters` and `bearing`. */
export function placesWithin(register, position, radiusMeters) {
  return boxesAround(position, radiusMeters)
    .flatMap(([west, south, east, north]) => register.all(IN_BOX, [west, east, south, north]))
    .map((row) => measuredFrom(position, toSummary(row)))
    .filter(({ meters }) => meters <= radiusMeters)
    .sort((a, b) => a.meters - b.meters);
}
