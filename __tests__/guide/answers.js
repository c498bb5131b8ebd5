import { fact, inference, question } from './wardMill.js';

/** A place in both the sample register and the real one, given an invented nomination. */
export const REF_NUMBER = '66000523';

export const NOMINATION = [
  '7. Narrative Description\n\nTwo granite towers carry four cables over the river.',
  '8. Statement of Significance\n\nA ferry clerk named Ada Thorne led the first crossing in 1883.',
];

export const FACT = 'Ada Thorne led the first crossing in 1883.';
export const QUOTE = 'Ada Thorne led the first crossing in 1883';

/** One claim of each kind, and a false one for the check to drop. */
export const ANSWER = {
  claims: [
    fact(FACT, 'N2', QUOTE),
    fact('Ada Thorne led the first crossing in 1890.', 'N2', QUOTE),
    { ...inference('The crossing probably took trade from the ferry.', ['N2', 'N1']), section: 2 },
    { ...question('Who cut the granite?', 'R'), section: 3 },
  ],
};
