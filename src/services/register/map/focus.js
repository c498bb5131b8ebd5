import { NO_FILTERS } from '../../../data/filters.js';
import { STATE_NAMES } from '../../../data/states.js';
import { countyName } from '../../../domain/browse/counties.js';
import { passesFilters } from '../../../domain/filters/passesFilters.js';
import { boxHolds } from '../../../domain/map/camera.js';
import { streetZoomFor } from '../../../domain/map/clustering.js';
import { boxOfPositions, boxOnMainland, boxWithoutStrays } from '../../../domain/map/framing.js';
import { readPosition } from '../../../domain/map/links.js';
import { boxOfPoints, project, projectRings } from '../../../domain/map/mercator.js';
import { findRoad, placesAlong } from '../along.js';
import { findPlace } from '../places.js';
import { findCity, findCounty, listRegionPlaces } from '../regions.js';
import { topicPlaces } from '../search/topics.js';
import { findMapPoint } from './chosen.js';
import { findRegionBoxes } from './regions.js';

// A focus is what a map is about: its `title` and the `frame` that it opens on, or a `problem`.
// It may add a chosen `refNumber`, a marked `spot`, `markedState` or `markedRoad`, or the `onlyIds`
// of one set of places, with their `numbers`.

const DEGREE_DECIMALS = 4;

/** Shows some places and no others, and frames those that pass the `filters`, if any do. */
export function focusOnSet(title, places, { filters = NO_FILTERS, boxOf = boxOfPositions } = {}) {
  const mapped = places.filter(({ lat }) => lat !== null);
  if (mapped.length === 0) return { problem: `The map has no listed place in ${title}` };
  const whole = boxOf(mapped.map(project));
  const shown = mapped
    .filter(passesFilters(filters))
    .map(project)
    .filter((at) => boxHolds(whole, at));
  const numbered = mapped.filter(({ number }) => number);
  return {
    title,
    frame: { box: shown.length > 0 ? boxOfPositions(shown) : whole },
    onlyIds: mapped.map(({ refNumber }) => refNumber),
    numbers: new Map(numbered.map(({ refNumber, number }) => [refNumber, number])),
  };
}

function focusOnPlace(register, refNumber) {
  const place = findPlace(register, refNumber);
  if (!place) return { problem: `No listed place has the number ${refNumber}` };
  if (place.lat === null) return { problem: `${place.name} has no position on the map` };
  const { x, y } = project(place);
  const outline = place.boundary ? projectRings(place.boundary).flat() : [];
  const maxZoom = streetZoomFor(findMapPoint(register, place.refNumber).aloneAt);
  return {
    title: place.name,
    frame: { box: boxOfPoints([[x, y], ...outline]), maxZoom },
    refNumber: place.refNumber,
  };
}

function focusOnSpot(spot) {
  if (!spot) return { problem: 'The latitude and longitude in this link are not a position' };
  const title = [spot.lat, spot.lon].map((degrees) => degrees.toFixed(DEGREE_DECIMALS)).join(', ');
  return { title, frame: { box: boxOfPositions([project(spot)]) }, spot };
}

function focusOnTopic(register, text, near, filters) {
  const topic = topicPlaces(register, text, { near });
  if (!topic) return { problem: `The atlas has no set of places for “${text}”` };
  return focusOnSet(topic.title, topic.places, { filters, boxOf: boxOnMainland });
}

function focusOnRoad(register, name, stateFocus, filters) {
  const { title: stateName, markedState: stateCode } = stateFocus;
  const found = findRoad(register, name, stateCode);
  if (!found) return { problem: `The map has no road named ${name} in ${stateName}` };
  const title = `${found.title}, ${stateName}`;
  const places = placesAlong(register, found.road, stateCode);
  const focus =
    places.length > 0 ? focusOnSet(title, places, { filters }) : { ...stateFocus, title };
  return { ...focus, markedRoad: { road: found.road, stateCode } };
}

function focusInState(register, { state, road, county, town }, filters) {
  const stateCode = state.toUpperCase();
  const [region] = findRegionBoxes(register, [stateCode]);
  if (!region) return { problem: `The map has no state or territory “${state}”` };
  const stateName = STATE_NAMES[stateCode];
  const focusOnPart = (name, part) =>
    focusOnSet(
      `${name}, ${stateName}`,
      listRegionPlaces(register, { stateCode, ...part }, NO_FILTERS),
      { filters, boxOf: boxWithoutStrays },
    );

  if (county) {
    const found = findCounty(register, stateCode, county);
    return focusOnPart(found ? countyName(found, stateCode) : county, { county: found });
  }
  if (town) {
    const city = findCity(register, stateCode, town);
    // Someone walking round a town wants the places just over its line too.
    return { ...focusOnPart(city || town, { city }), onlyIds: undefined };
  }
  const whole = { title: stateName, frame: { box: region.box }, markedState: stateCode };
  return road ? focusOnRoad(register, road, whole, filters) : whole;
}

/** The focus for a link's parameters, as `readParams` gives them. `near` is for "near me". */
export function findFocus(register, params, { near, filters } = {}) {
  const { place, topic, lat, lon, state, road, county, town } = params;
  if (place) return focusOnPlace(register, place);
  if (topic) return focusOnTopic(register, topic, near, filters);
  if (lat || lon) return focusOnSpot(readPosition(params));
  if (state) return focusInState(register, params, filters);
  const within = road ?? county ?? town;
  return {
    problem: within ? `This link names no state for ${within}` : 'This link names nothing to show',
  };
}
