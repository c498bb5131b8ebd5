import { openDirections, openWebPage } from '../../services/device/links.js';
import { openSystemSettings } from '../../services/device/systemSettings';

const LINKS = { openDirections, openSystemSettings, openWebPage };

/** The ways out of the app. Call them only from a tap. */
export const useLinks = () => LINKS;
