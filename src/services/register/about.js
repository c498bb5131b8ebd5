/**
 * What this register is: `{ title, asOf, official, sample, note, credits, counts, leftOut }`.
 * `counts` has `places`, `landmarks`, `districts`, `regions` and `mapped`.
 */
export function describeRegister(register) {
  return JSON.parse(register.get('SELECT json FROM About').json);
}
