import { pathToFileURL } from 'node:url';
import { SAMPLE_REGISTER } from './registerFiles.js';

export default pathToFileURL(SAMPLE_REGISTER).href;
