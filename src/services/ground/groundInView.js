import { layOutLabels } from '../../domain/ground/labels.js';
import { growBox } from '../../domain/ground/plane.js';
import { SHEETS } from '../../domain/ground/sheets.js';
import { scaleAt } from '../../domain/map/mercator.js';
import { drawLayers, drawState } from './drawing.js';
import { drawRoad } from './markedRoad.js';
import { readNamedLines, readNames } from './names.js';
import { readTiles } from './tiles.js';

// Points past the screen in which towns are named, to be dragged in.
const NAME_OVERSCAN = 80;
const NO_MARKERS = { clusters: [], pins: [] };

/**
 * Everything under the markers: `{ layers, labels, state, road, guessedRoad, hasTrueShores }`.
 * A view is `{ box, zoom }`, and may add `screen`, the part of the box that is in plain sight, the
 * `hidden` boxes that names keep out of, and a `markedState` or `markedRoad`. Until the ground has
 * opened, there are only the pins' names.
 */
export function groundInView(ground, view, markers = NO_MARKERS) {
  const { box, zoom, screen = box, markedState, markedRoad } = view;
  if (!ground) return { layers: null, labels: layOutLabels(view, markers) };

  const tiles = Object.fromEntries(
    Object.keys(SHEETS).map((sheet) => [sheet, readTiles(ground, sheet, view)]),
  );
  const named = view.screen ? growBox(screen, NAME_OVERSCAN / scaleAt(zoom)) : box;
  return {
    layers: drawLayers(tiles, view),
    state: markedState && drawState(ground, markedState, view),
    ...(markedRoad && drawRoad(ground, markedRoad, view)),
    hasTrueShores: Boolean(ground.get('SELECT hasTrueShores FROM Ground').hasTrueShores),
    labels: layOutLabels(view, {
      ...markers,
      ...readNames(ground, { box: named, zoom }),
      ...readNamedLines(tiles, { box: screen, zoom }),
    }),
  };
}
