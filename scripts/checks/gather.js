import { deepEqual, ok } from 'node:assert/strict';
import { fetchOpening } from '../../pipeline/gather/fetchOpening.js';
import { fetchRecord } from '../../pipeline/gather/recordPage.js';

const IVANHOE_TEMPLE = { refNumber: '85000942' };
const ARCHITECTS_BUILDING = { refNumber: '95000531', name: 'Architects Building' };
const NO_SUCH_PLACE = { refNumber: '99999999' };

/** What `node pipeline/cli.js gather` relies on. */
export const GATHER_CHECKS = {
  async 'Gather, a record page'() {
    const record = await fetchRecord(IVANHOE_TEMPLE);
    ok(record, 'The page does not show its number after the usual label.');
    const { architects, styles, periods } = record;
    const found = [architects, styles, periods];
    const expected = [['Smith,Rea & Lovitt'], ['CLASSICAL REVIVAL'], ['1900-1924']];
    deepEqual(found, expected, `The page was read as ${JSON.stringify(found)}.`);
    return found.join('; ');
  },
  async 'Gather, the page of an unknown number'() {
    ok(!(await fetchRecord(NO_SUCH_PLACE)), 'It was taken for a record.');
    return 'read as no record';
  },
  async 'Gather, an opening'() {
    const opening = await fetchOpening(ARCHITECTS_BUILDING);
    ok(opening, 'The nomination gave no clean paragraph.');
    return `"${opening.text.slice(0, 60)}…"`;
  },
};
