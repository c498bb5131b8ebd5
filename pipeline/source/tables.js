import { existsSync } from 'node:fs';
import { toFlag, toKeyword, toLink, toList, toRefNumber, toYear } from './cells.js';
import { createDateReader } from './dates.js';
import { createNumberReader } from './numbers.js';
import { readTable } from './readTable.js';

const required = (headings, reading) => ({ headings, ...reading });
const optional = (headings, reading) => ({ headings, isOptional: true, ...reading });

const ID = required(['Ref#', 'Reference Number', 'Ref Number', 'NRIS_Refnum'], {
  read: toRefNumber,
});
const ADDRESS_HEADINGS = ['Street & Number', 'Street Number', 'Address'];
const ARCHITECTS = optional(['Architects/Builders', 'Architects', 'Architect'], { read: toList });
const STYLES = optional(
  ['Architectural Styles', 'Architectural Style', 'Architectural Classification', 'Style'],
  { read: toList },
);

const SHEET_COLUMNS = {
  id: ID,
  name: required(['Property Name']),
  status: required(['Status'], { read: toKeyword }),
  isRestricted: required(['Restricted Address', 'Restricted'], { read: toFlag }),
  category: required(['Category of Property'], { read: toKeyword }),
  state: required(['State']),
  city: required(['City']),
  address: required(ADDRESS_HEADINGS),
  listedDate: required(['Listed Date'], { createReader: createDateReader }),
  landmarkDate: required(['NHL Designated Date'], { createReader: createDateReader }),
  requestType: optional(['Request Type'], { read: toKeyword }),
  county: optional(['County']),
  acreage: optional(['Acreage of Property'], { createReader: createNumberReader }),
  areas: optional(['Area of Significance', 'Areas of Significance'], { read: toList }),
  link: optional(['External Link'], { read: toLink }),
  otherNames: optional(['Other Names']),
  parkName: optional(['Park Name']),
  architects: ARCHITECTS,
  styles: STYLES,
  periods: optional(['Periods of Significance', 'Period of Significance', 'Period'], {
    read: toList,
  }),
};

const DETAILS_COLUMNS = {
  id: ID,
  architects: { ...ARCHITECTS, isOptional: false },
  styles: { ...STYLES, isOptional: false },
  yearBuilt: required(['Year Built'], { read: toYear }),
  link: optional(['Source URL'], { read: toLink }),
  address: optional(ADDRESS_HEADINGS),
};

const SUMMARY_COLUMNS = {
  id: ID,
  text: required(['Summary']),
  link: optional(['Source URL'], { read: toLink }),
};

const readIfPresent = (file, columns) => (existsSync(file) ? readTable(file, columns) : []);

export const readSheetRows = (file) => readTable(file, SHEET_COLUMNS);
export const readDetailRows = (file) => readIfPresent(file, DETAILS_COLUMNS);
export const readSummaryRows = (file) => readIfPresent(file, SUMMARY_COLUMNS);
