import { maxBy } from 'es-toolkit';
import { STATE_NAMES } from '../../src/data/states.js';
import { countyName } from '../../src/domain/browse/counties.js';
import {
  STATE_NICKNAMES,
  TOWN_NICKNAMES,
  TOWN_QUARTERS,
} from '../../src/domain/search/nicknames.js';
import { AREAS } from '../../src/domain/search/topics/areas.js';
import { foldedWords, phraseKey } from '../../src/domain/search/words.js';
import { foldText } from '../../src/utils/fold.js';
import { distanceMeters } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';

// People name a town from this far off, and a larger one from further.
const REACH_KM = { least: 12, perRootOfPlaces: 2.5 };
const INNER_SHARE = 0.75;

const valueAt = (values, share) => values.sort((a, b) => a - b)[Math.floor(share * values.length)];

/** Where some places are: their middle, and how many kilometres around it their name is used. */
function extentOf(places) {
  const mapped = places.filter(({ lat }) => lat !== null);
  if (mapped.length === 0) return { count: places.length };
  const [lat, lon] = ['lat', 'lon'].map((axis) =>
    valueAt(
      mapped.map((place) => place[axis]),
      0.5,
    ),
  );
  const spread =
    valueAt(
      mapped.map((place) => distanceMeters({ lat, lon }, place)),
      INNER_SHARE,
    ) / 1000;
  const byRenown =
    REACH_KM.least + REACH_KM.perRootOfPlaces * Math.sqrt(Math.min(places.length, 400));
  return { count: places.length, lat, lon, reach: Math.max(byRenown, Math.min(spread * 1.5, 100)) };
}

const groupsOf = (places, field) => [
  ...groupBy(
    places.filter((place) => place[field]),
    (place) => place.stateCode + place[field],
  ).values(),
];

function areaOf({ title, states, counties }, byState) {
  const wanted = counties?.map(foldText);
  const places = states
    .flatMap((code) => byState.get(code) ?? [])
    .filter(({ county }) => !wanted || wanted.includes(foldText(county ?? '')));
  if (!counties)
    return { kind: 'area', title, count: places.length, members: JSON.stringify(states) };
  const members = JSON.stringify([...new Set(places.map(({ county }) => county))]);
  return { kind: 'area', title, stateCode: states[0], members, ...extentOf(places) };
}

/** The phrases that name a state, area, county or town. A state's `code` is one too. */
export function regionPhrases(places) {
  const byState = groupBy(places, ({ stateCode }) => stateCode);
  const states = [...byState].flatMap(([stateCode, { length: count }]) => {
    const state = { kind: 'state', title: STATE_NAMES[stateCode], stateCode, count };
    return [
      { ...state, phrase: state.title.replace('U.S. ', '') },
      { ...state, code: stateCode },
    ];
  });
  const towns = groupsOf(places, 'city').map((group) => {
    const [{ city, stateCode }] = group;
    return { phrase: city, kind: 'town', title: city, stateCode, ...extentOf(group) };
  });
  const counties = groupsOf(places, 'county').map((group) => {
    const [{ county, stateCode }] = group;
    const [title, members] = [countyName(county, stateCode), JSON.stringify([county])];
    return {
      phrase: `${county} county`,
      kind: 'county',
      title,
      stateCode,
      members,
      ...extentOf(group),
    };
  });
  const areas = AREAS.flatMap((entry) => {
    const area = areaOf(entry, byState);
    return area.count > 0 ? entry.asked.map((phrase) => ({ ...area, phrase })) : [];
  });

  const keyOf = (text = '') => phraseKey(foldedWords(text));
  const nicknamed = (nicknames, regions) => {
    const byName = groupBy(regions, ({ phrase }) => keyOf(phrase));
    return [...nicknames].flatMap(([phrase, names]) =>
      names
        .filter((name) => byName.has(keyOf(name)))
        .map((name) => ({ ...maxBy(byName.get(keyOf(name)), ({ count }) => count), phrase })),
    );
  };
  return [
    ...states,
    ...towns,
    ...counties,
    ...areas,
    ...nicknamed(TOWN_NICKNAMES, towns),
    ...nicknamed(TOWN_QUARTERS, towns).map((town) => ({ ...town, kind: 'quarter' })),
    ...nicknamed(STATE_NICKNAMES, states),
  ];
}
