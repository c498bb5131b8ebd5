import { groundFileOf } from '../../pipeline/basemap/groundFile.js';
import bundledRegister from './bundledRegister.js';

export default groundFileOf(bundledRegister);
