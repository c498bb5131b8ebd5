import { toFlag, toKeyword, toLink, toList, toRefNumber, toSourceLink, toYear } from './cells.js';
import { createDateReader } from './dates.js';
import { createNumberReader } from './numbers.js';
import { readTable } from './readTable.js';

const required = (headings, reading) => ({ headings, ...reading });
const optional = (headings, reading) => ({ headings, isOptional: true, ...reading });

const ID = required(['Ref#', 'Reference Number', 'Ref Number', 'NRIS_Refnum'], {
  read: toRefNumber,
});
const ADDRESS_HEADINGS = ['Street & Number', 'Street Number', 'Address'];
const FLAG_HEADINGS = ['Restricted Address', 'Restricted'];
const ARCHITECTS = optional(['Architects/Builders', 'Architects', 'Architect'], { read: toList });
const STYLES = optional(
  ['Architectural Styles', 'Architectural Style', 'Architectural Classification', 'Style'],
  { read: toList },
);

const SHEET_COLUMNS = {
  id: ID,
  name: required(['Property Name']),
  status: required(['Status'], { read: toKeyword }),
  isRestricted: required(FLAG_HEADINGS, { read: toFlag }),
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

// The address and the flag are read only because they may withhold the place.
const MAINTAINERS_COLUMNS = {
  id: ID,
  link: optional(['Source URL', 'URL'], { read: toSourceLink }),
  address: optional(ADDRESS_HEADINGS),
  isRestricted: optional(FLAG_HEADINGS, { read: toFlag }),
};

const DETAILS_COLUMNS = {
  ...MAINTAINERS_COLUMNS,
  architects: { ...ARCHITECTS, isOptional: false },
  styles: { ...STYLES, isOptional: false },
  yearBuilt: required(['Year Built'], { read: toYear }),
};

const SUMMARY_COLUMNS = { ...MAINTAINERS_COLUMNS, text: required(['Summary']) };

const readIfPresent = (file, columns) => (file ? readTable(file, columns) : []);

export const readSheetRows = (file) => readTable(file, SHEET_COLUMNS);
export const readDetailRows = (file) => readIfPresent(file, DETAILS_COLUMNS);
export const readSummaryRows = (file) => readIfPresent(file, SUMMARY_COLUMNS);
