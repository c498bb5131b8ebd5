import { range } from 'es-toolkit/math/range';
import { ABBREVIATIONS, spelledOut } from '../words/abbreviations.js';
import { spellingsOfNumber } from '../words/numbers.js';
import { standardWords, wordSet } from '../../utils/wordTables.js';

// The vocabulary by which names of places are compared. All words are folded and singular.

/** Other spellings of a word, and words that the two catalogs use for one another. */
export const SAME_WORDS = standardWords({
  st: [...ABBREVIATIONS.get('st'), 'ste', spelledOut('ste'), 'sts'].join(' '),
  ...Object.fromEntries(['mt', 'ft', 'ave', 'rd'].map((short) => [short, spelledOut(short)])),
  house: `home residence mansion homestead cottage cabin birthplace manor casa residencia
    farm farmstead farmhouse plantation ranch estate`,
  church: 'chapel cathedral meetinghouse meeting iglesia',
  station: 'depot terminal',
  light: 'lighthouse faro',
  bridge: 'viaduct puente',
  school: 'schoolhouse',
  mill: 'gristmill',
  hotel: 'inn tavern',
  theater: 'theatre',
  monument: 'memorial',
  brewery: 'brewing',
  mine: 'mining',
  railroad: 'railway rr',
  building: 'bldg',
  capitol: 'statehouse',
  cemetery: 'graveyard',
  ...Object.fromEntries(
    range(1, 11).map((number) => [number, spellingsOfNumber(number).join(' ')]),
  ),
});

/** Words that either catalog may leave out. */
export const IDLE_WORDS = wordSet(`
    the of and at in on for a de del la el old no number historic historical district site complex
    national register landmark former us uss ss company co inc dr doctor gen general col colonel capt captain gov
    governor judge rev reverend maj major lt mr mrs jr sr senator president deacon`);

/** What a thing is. Two names that say different things here are of different things. */
export const TYPE_WORDS = wordSet(`
    house church station light bridge school mill hotel theater building capitol cemetery hall
    courthouse jail library bank store barn park dam canal tower tunnel hospital factory furnace
    mine office warehouse apartment club lodge museum monument academy college university
    armory market garden stable garage rectory parsonage plant works lock aqueduct fountain square
    gate wall shop studio powerhouse windmill temple synagogue brewery quarter smokehouse springhouse
    gatehouse firehouse playhouse hangar annex`);

/** Words that many places in one town share, and so do not tell one from another. */
export const COMMON_WORDS = wordSet(`
    1 2 3 4 5 st mt ft ave rd north south east west new city town county state federal post union
    central main public high baptist methodist presbyterian episcopal lutheran catholic roman
    congregational christian reformed united african protestant evangelical unitarian friend christ
    trinity grace holy zion bethel calvary dutch parish masonic odd fellow fire engine railroad passenger freight covered river creek
    stone brick log commercial custom water carnegie opera lake hill valley mountain island
    village center point fall spring`);
