const pairs = (text) =>
  new Map(
    text
      .trim()
      .split(/\s*[,\n]\s*/)
      .map((entry) => entry.split(' '))
      .map(([short, ...meanings]) => [short, meanings]),
  );

/** Spellings and what they stand for. One with several meanings is indexed as it is written. */
export const ABBREVIATIONS = pairs(`
  st saint street, dr doctor drive, co company county, ste sainte suite, pt point port, no no number
  sts streets, ave avenue, av avenue, aves avenues, blvd boulevard, rd road, rds roads, ln lane
  ct court, pl place, sq square, cir circle, ter terrace, terr terrace, trl trail, aly alley, plz plaza
  hwy highway, pkwy parkway, pky parkway, tpke turnpike, tpk turnpike, expy expressway
  rt rt route, rte route, jct junction, mi mile, miles mile, twp township, hts heights
  mt mount, mtn mountain, ft fort, rr railroad, ry railway
  bldg building, bldgs buildings, apt apartment, apts apartments, ctr center, univ university
  natl national, hist historic, dist district, dept department, assn association, bros brothers
  capt captain, col colonel, gen general, gov governor, lt lieutenant, maj major, rev reverend
  jr jr junior, sr sr senior, wm william
  theatre theater, centre center, archaeological archeological
`);

/** A folded word in its one long spelling, for comparing names: "st" and "saint" give the same. */
export const spelledOut = (word) => ABBREVIATIONS.get(word)?.[0] ?? word;

/** What an ambiguous abbreviation means when it comes first: "St. Louis", "Dr. Mudd House". */
export const LEADING_MEANINGS = pairs('st saint, dr doctor');

/** Compass points in an address; anywhere else the same letters are someone's initials. */
export const COMPASS_POINTS = pairs(`
  n north, s south, e east, w west, ne northeast, nw northwest, se southeast, sw southwest
`);
