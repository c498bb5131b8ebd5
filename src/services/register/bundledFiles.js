import manifest from '../../../assets/register/manifest.json';
import ground from '../../../assets/register/register-ground.db';
import register from '../../../assets/register/register.db';

/** The two databases that the app carries, each `{ name, module, md5, bytes }`. */
export const REGISTER_FILE = { name: 'register', module: register, ...manifest.register };
export const GROUND_FILE = { name: 'ground', module: ground, ...manifest.ground };
