import { v4 as randomId } from 'uuid';
import { currentAiClient } from '../ai/currentAiClient.js';
import { isOnline } from '../device/connection.js';
import { findPlace } from '../register/places.js';
import { changeUserDatabase } from '../storage/userDatabase.js';
import { candidatesAhead, placesInReach } from './candidates.js';

const NO_POSITION = 'Your position could not be found. Check that location is on, and try again.';

function saveIdentification({ position, heading, candidates, answer }) {
  return changeUserDatabase((database) =>
    database.runAsync(
      `INSERT INTO Identification (id, lat, lon, headingDeg, candidateIds, resultPlaceId,
         confidence, alternates, createdAt) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        randomId(),
        position.lat,
        position.lon,
        heading,
        JSON.stringify(candidates.map(({ refNumber }) => refNumber)),
        answer.resultPlaceId,
        answer.confidence,
        JSON.stringify(answer.alternates),
        new Date().toISOString(),
      ],
    ),
  );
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
