import { toList, toRefNumber } from '../source/cells.js';

// "See Also:Fort Jay;78001427" lists other listings, which may be withheld. Only "; " ends the list.
const CROSS_REFERENCES = /[;,. (]*(?:\bsee also\b|(?:^|(?<=;)) ?see\b).*?(?=; |$)/gi;
const REF_NUMBER = /\b\d{8,9}\b/;

export const withoutCrossReferences = (text) => text.replace(CROSS_REFERENCES, '');

/** The items of an "Other Names" cell that name the place itself. */
export const ownNamesIn = (text) =>
  toList(withoutCrossReferences(text)).filter((name) => !REF_NUMBER.test(name));

/** The reference numbers in a text, with any lost leading zero put back. */
export const referencesIn = (text) => (text.match(/\d{7,9}/g) ?? []).map(toRefNumber);
