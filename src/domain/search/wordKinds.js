import { phraseList } from './phraseTable.js';
import { wordSet } from '../../utils/wordTables.js';

/** Words that join others, and that no place has to have. */
export const LINKING_WORDS = wordSet('the and of in at near on by for to a an from with de del');

export const COUNTY_WORDS = ['county', 'parish', 'borough'];

export const STREET_WORDS = wordSet(`
  street avenue road boulevard drive lane place court square way highway parkway circle terrace`);

/** What visitors add to a name. A place that lacks one is hardly a worse match. */
export const VISITOR_WORDS = wordSet(`
  museum tour tours ticket tickets hours visit visiting visitor visitors center admission parking
  directions address map photos history historic historical national state park site landmark
  monument memorial district area preserve trail grounds garden gardens estate mansion house home
  homestead plantation farm ranch building complex old original famous former downtown ruins
  ghost haunted bed breakfast inn hotel resort spa winery restaurant gift shop cafe wedding venue
  events exhibit gallery art arts living heritage cultural foundation society library presidential
  boyhood childhood birth birthplace cabin family grave president where lived born was is what city town village
  neighborhood island street ship tower recreation scenic campus club company lodge
  settlement statue campground forest refuge wildlife interpretive reservation replica restoration
  experience attraction entrance open today nps free night day sunset sunrise evening walking guided
  self climb hike hiking concert show cruise ferry boat ride schedule price cost fee review picture
  christmas festival program reenactment camping cabin rental stay room dinner lunch brunch tasting
  how get see thing do info information website phone location inside interior legend story fact
  official wikipedia tripadvisor service`);

/** Words of a listed name that people leave out, so that a name is nearly whole without them. */
export const FORMAL_WORDS = wordSet(`
  of in at on for de del historic historical national district site monument memorial park state
  landmark military complex area house building estate home station no number jr sr doctor dr
  general colonel captain governor judge reverend us uss ss company co inc old former boundary
  increase decrease apartments saint public museum gardens grounds`);

/** What a thing is. Someone who asks for a palace does not want a namesake that is something else. */
export const THING_WORDS = wordSet(`
  palace castle tower fountain chapel cathedral church abbey temple mosque wall gate bridge stadium
  arena aquarium zoo mall airport studio studios hall square pyramid pyramids canal dam falls beach
  school university college hospital theater casino store market station fort light lighthouse world land`);

/** Countries and cities abroad. One that a place does not account for rules the place out. */
export const ABROAD = new Set(
  phraseList(`
  africa, argentina, australia, austria, belgium, brazil, britain, cambodia, canada, chile, china
  colombia, croatia, cuba, czech, denmark, egypt, england, europe, finland, france, germany, greece
  guatemala, hungary, iceland, india, indonesia, iran, ireland, israel, italy, japan, jordan, kenya
  korea, mexico, morocco, netherlands, norway, ontario, peru, poland, portugal, quebec, russia
  scotland, spain, sweden, switzerland, thailand, turkey, uk, ukraine, vietnam, wales, zealand
  agra, amsterdam, athens, bangkok, barcelona, beijing, berlin, brussels, budapest, cairo, cologne
  copenhagen, delhi, dubai, dublin, edinburgh, florence, giza, havana, istanbul, jerusalem, kyoto
  lisbon, london, madrid, melbourne, milan, montreal, moscow, mumbai, munich, ottawa, paris, pisa
  prague, rio, rome, seoul, shanghai, singapore, stockholm, sydney, tokyo, toronto, vancouver
  vatican, venice, versailles, vienna, warsaw`),
);
