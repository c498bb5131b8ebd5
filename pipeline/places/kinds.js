import { amendedName } from './amendments.js';

const CATEGORIES = ['building', 'district', 'structure', 'site', 'object'];

const VESSEL_IN_BRACKETS =
  /\([^)]*(?:boats?|(?<!town|fellow|friend|wor)ship|shipwrecks?|schooner|sloop|yacht|tug|ferry|steamer|submarine|canoe|skipjack|bugeye|dredge|barge|vessel|destroyer|escort|cruiser|carrier|minesweeper|cutter|freighter|tanker|brig|bark|yawl|ketch|gundelo|ironclad|tender|sidewheeler|sternwheeler|trawler|dragger)\)/i;
const VESSEL_PREFIX =
  /^(?:U\.? ?S\.? ?S\.?|USCGC|USAT|C\.?S\.?S\.?|H\.?M\.?S\.?|RMS|M\/V|Lightship|Light Vessel|Torpedo Boat|Fishing Tug) /i;
// These also begin the names of people and churches, so the category must not be a building.
const WEAK_VESSEL_PREFIX = /^(?:S\.? ?S\.?|M\.? ?V\.?|Schooner|Steamer|Tugboat|Showboat) /i;
const VESSEL_WORD = /\b(?:shipwrecks?|wreck|lightship|barge no)\b|\b(?:boat|vessel)$/i;
// The register writes the names of vessels, and little else, wholly in capitals.
const CAPITALS = /^(?=.*[A-Z]{3})[^a-z(]+(?:\(.*)?$/;
const INITIALISM = /^(?:Y\.?[MW]\.?[CH]\.?A|I\.?O\.?O\.?F|B\.?P\.?O|USO|VFW|WPA|CCC)\b/;
const ASHORE =
  /\b(?:house|building|memorial|monument|church|bridge|depot|station|district|hall|school|hotel|store|locomotive|car|tower|mast|light)\b/i;

const BATTLE =
  /\bbattle(?:fields?|grounds?|sites?| (?:sites?|park|area|of))\b|\bnational military park\b/i;
const ONLY_NAMED_FOR_BATTLE =
  /(?<!national )monument|\b(?:cyclorama|plantation|house|school|church|hotel|marker|museum|tower|bridge|road|station|avenue)$|^cyclorama|^battleground national cemetery/i;

function isShip(name, category) {
  if (VESSEL_IN_BRACKETS.test(name))
    return !ASHORE.test(name.replace(/\(.*/, '')) || CAPITALS.test(name);
  if (category === 'district' || ASHORE.test(name)) return false;
  if (VESSEL_PREFIX.test(name) || VESSEL_WORD.test(name)) return true;
  if (category === 'building') return false;
  return WEAK_VESSEL_PREFIX.test(name) || (CAPITALS.test(name) && !INITIALISM.test(name));
}

function categoryOf(name, given) {
  const known = given.find((category) => CATEGORIES.includes(category));
  return known ?? (/\bdistrict\b/i.test(name) ? 'district' : 'building');
}

/**
 * `categories` are what the sheet and the layers give, best first. The register has no category
 * for ships or battlefields, so those are told by name.
 */
export function classify(name, categories) {
  const category = categoryOf(name, categories);
  const plain = amendedName(name);
  const isDistrict = category === 'district';
  if (isShip(plain, category)) return { kind: 'ship', isDistrict };
  const isBattlefield = category !== 'object' && BATTLE.test(plain);
  const kind = isBattlefield && !ONLY_NAMED_FOR_BATTLE.test(plain) ? 'battlefield' : category;
  return { kind, isDistrict };
}
