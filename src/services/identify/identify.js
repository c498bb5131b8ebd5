import { v4 as randomId } from 'uuid';
import { currentAiClient } from '../ai/currentAiClient.js';
import { isOnline } from '../device/connection.js';
import { findPlace } from '../register/places.js';
import { keepIdentifications } from '../storage/identifications.js';
import { candidatesAhead, placesInReach } from './candidates.js';

const NO_POSITION = 'Your position could not be found. Check that location is on, and try again.';

async function saveIdentification({ position, heading, candidates, answer }) {
  keepIdentifications([
    {
      id: randomId(),
      lat: position.lat,
      lon: position.lon,
      headingDeg: heading,
      candidateIds: candidates.map(({ refNumber }) => refNumber),
      resultPlaceId: answer.resultPlaceId,
      confidence: answer.confidence,
      alternates: answer.alternates,
      createdAt: new Date().toISOString(),
    },
  ]);
}

function matchesOf({ resultPlaceId, confidence, alternates }, candidates) {
  if (!resultPlaceId) return [];
  return [{ placeId: resultPlaceId, confidence }, ...alternates].map((match) => ({
    place: candidates.find(({ refNumber }) => refNumber === match.placeId),
    confidence: match.confidence,
  }));
}

/**
 * Names the listed place at a heading. Resolves to `{ heading, candidates }`, and, where there were
 * candidates and a provider to ask, to `matches` too (best first) with any `saveError`.
 */
export async function identifyPlace(register, { heading, captureFrame, findPosition, signal }) {
  const client = isOnline() ? await currentAiClient() : null;
  // The frame is taken now, while the camera still points there: a fix can take many seconds.
  const [frame, position] = await Promise.all([client && captureFrame(), findPosition()]);
  if (!position) throw new Error(NO_POSITION);

  const candidates = candidatesAhead(placesInReach(register, position), heading);
  if (candidates.length === 0 || !client) return { heading, candidates };

  const records = candidates.map(({ refNumber }) => findPlace(register, refNumber));
  const answer = await client.identify(frame, records, { signal });
  const result = { heading, candidates, matches: matchesOf(answer, candidates) };
  // The answer has been paid for, so it is shown even if it cannot be kept.
  return saveIdentification({ position, heading, candidates, answer }).then(
    () => result,
    (saveError) => ({ ...result, saveError }),
  );
}
