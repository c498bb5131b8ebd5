import { KINDS } from '../../../data/kinds.js';
import { boxHolds } from '../../../domain/map/camera.js';
import { onScreen } from '../../../domain/map/onScreen.js';
import { countInArea } from './area.js';
import { findShapes } from './districts.js';
import { pointsOf } from './placeSets.js';
import { POINT_IN_BOX, selectionOf } from './selection.js';

const KEYS = '(SELECT value FROM json_each(?))';

const stylesSql = ({ sql, onlyIds }) => `
  SELECT style, count(*) AS count FROM MapStyle CROSS JOIN MapPoint AS Place USING (cellKey)
  WHERE ${sql} AND cellKey NOT IN ${KEYS} AND (
    cellKey IN ${KEYS} OR ${onlyIds ? '0' : '1'} AND ${POINT_IN_BOX})
  GROUP BY style`;

/** Styles are too many to draw one by one, so their places are counted by where they stand. */
function tallyStyles(register, screen) {
  const { sight: box = screen.box, zoom } = screen;
  const selection = selectionOf(screen);
  const [hidden, members] = [selection.hiddenIds, selection.onlyIds].map((ids) =>
    ids ? pointsOf(register, ids, selection) : [],
  );
  const drawn = { clusters: [], pins: [], shapes: findShapes(register, box, zoom, selection) };
  const shown = [...onScreen(drawn, box).shapes, ...members.filter((each) => boxHolds(box, each))];
  const keys = [hidden, shown].map((points) => JSON.stringify(points.map(({ key }) => key)));
  return register.all(stylesSql(selection), [...selection.params, ...keys, ...box]);
}

/** How many places a screen of map has of each `kind` or each `style`, as `{ [field], count }`. */
export function tallyScreen(register, screen, field) {
  if (field === 'style') return tallyStyles(register, screen);
  return Object.keys(KINDS).map((kind) => ({
    kind,
    count: countInArea(register, { ...screen, filters: { ...screen.filters, kind } }),
  }));
}
