import { transform } from 'sucrase';

// Babel needs minutes for pdf.js's 1.4 MB, and Node needs only its module syntax changed.
const TO_COMMONJS = { transforms: ['imports'], disableESTransforms: true };

export default {
  process: (source) => transform(source.replaceAll('import.meta', '({})'), TO_COMMONJS),
};
