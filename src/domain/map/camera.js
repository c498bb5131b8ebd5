import { MAINLAND_BOUNDS, MAX_ZOOM, MIN_ZOOM } from './settings.js';
import { clamp } from '../../utils/clamp.js';
import { boxOfBounds, scaleAt, WORLD, zoomToSpan } from './mercator.js';

// A camera is the `{ x, y }` at the middle of the screen, and a `zoom`.

export const MAINLAND_BOX = boxOfBounds(MAINLAND_BOUNDS);

/** Moves the map under the finger by a distance in points. */
export function panBy({ x, y, zoom }, right, down) {
  'worklet';
  const scale = scaleAt(zoom);
  return { x: clamp(x - right / scale, 0, WORLD), y: clamp(y - down / scale, 0, WORLD), zoom };
}

/** Zooms by `change` levels, holding still what is at `focus` on a screen of `size`. */
export function zoomAbout(camera, change, focus, size) {
  'worklet';
  const zoom = clamp(camera.zoom + change, MIN_ZOOM, MAX_ZOOM);
  const drift = 1 - 2 ** (zoom - camera.zoom);
  const [right, down] = [focus.x - size.width / 2, focus.y - size.height / 2];
  return panBy({ x: camera.x, y: camera.y, zoom }, right * drift, down * drift);
}

/** The position under a point of the screen. */
export function positionAt(camera, point, size) {
  const scale = scaleAt(camera.zoom);
  return {
    x: camera.x + (point.x - size.width / 2) / scale,
    y: camera.y + (point.y - size.height / 2) / scale,
  };
}

/** The point of the screen over a position. */
export function pointAt(camera, { x, y }, size) {
  const scale = scaleAt(camera.zoom);
  return {
    x: size.width / 2 + (x - camera.x) * scale,
    y: size.height / 2 + (y - camera.y) * scale,
  };
}

/** What a screen shows, with `margin` more points on each side. */
export function boxInView({ x, y, zoom }, { width, height }, margin = 0) {
  const across = (width / 2 + margin) / scaleAt(zoom);
  const down = (height / 2 + margin) / scaleAt(zoom);
  return [x - across, y - down, x + across, y + down].map(Math.round);
}

export const zoomToFit = ([left, top, right, bottom], { width, height }, padding = 0) =>
  Math.min(
    zoomToSpan(right - left, Math.max(1, width - 2 * padding)),
    zoomToSpan(bottom - top, Math.max(1, height - 2 * padding)),
  );

/** The camera that shows all of a box, as closely as the limits allow. */
export function fitBox(box, size, { padding, minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM }) {
  return {
    x: (box[0] + box[2]) / 2,
    y: (box[1] + box[3]) / 2,
    zoom: clamp(zoomToFit(box, size, padding), minZoom, maxZoom),
  };
}

/** Whether a screen at `camera` shows more than was `drawn`, with `margin`, or over twice its size. */
export function hasOutrun(camera, drawn, { width, height }, margin) {
  'worklet';
  const spread = 2 ** (drawn.zoom - camera.zoom);
  const passes = (axis, side) =>
    Math.abs(camera[axis] - drawn[axis]) * scaleAt(drawn.zoom) + (side / 2) * spread >
    side / 2 + margin;
  return spread < 0.5 || passes('x', width) || passes('y', height);
}

export const isSameCamera = (a, b) => a.x === b.x && a.y === b.y && a.zoom === b.zoom;

/**
 * Where a glide to `camera` starts. The map is already drawn for `camera`, so the start is moved
 * to within one zoom and half a screen of it, where that drawing still fills the screen.
 */
export function approachTo(camera, from, { width }) {
  const zooms = Math.abs(from.zoom - camera.zoom);
  const points =
    Math.hypot(from.x - camera.x, from.y - camera.y) * scaleAt(Math.min(from.zoom, camera.zoom));
  const share = Math.min(1, 1 / zooms, width / 2 / points);
  // Zoom is a logarithm: this is the share of the distance that goes with that share of the zoom.
  const travel =
    zooms > 1 && from.zoom < camera.zoom ? share * 2 ** (share * zooms - zooms) : share;
  return {
    x: camera.x + (from.x - camera.x) * travel,
    y: camera.y + (from.y - camera.y) * travel,
    zoom: camera.zoom + (from.zoom - camera.zoom) * share,
  };
}

const ANCHOR_POINTS = 16384;

/**
 * A camera near this one that stays the same through a pan. Markers are laid out from it, so they
 * need no new layout as the map moves, and their offsets stay small enough for a 32-bit float.
 */
export function anchorFor({ x, y, zoom }) {
  const step = ANCHOR_POINTS / scaleAt(zoom);
  return { x: Math.round(x / step) * step, y: Math.round(y / step) * step, zoom };
}

export const boxHolds = ([left, top, right, bottom], { x, y }) =>
  x >= left && x <= right && y >= top && y <= bottom;

export const middleOf = ([left, top, right, bottom]) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const grownBy = ([left, top, right, bottom], units) =>
  [left - units, top - units, right + units, bottom + units].map(Math.round);
