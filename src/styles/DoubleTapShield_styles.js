import { TOUCH_TARGET } from '../theme/sizes.js';

export const shieldAt = ({ x, y }) => ({
  position: 'absolute',
  left: x - TOUCH_TARGET / 2,
  top: y - TOUCH_TARGET / 2,
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
});
