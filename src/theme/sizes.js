export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 6, control: 12, card: 16, sheet: 20, round: 999 };
export const iconSize = { small: 14, medium: 20, large: 24, hero: 44 };
export const border = { thin: 1, thick: 2 };
export const opacity = { pressed: 0.6, disabled: 0.45 };

export const TOUCH_TARGET = 44;
const CONTENT_WIDTH = 720;

/** Centres content and keeps its lines readable on a tablet. */
export const column = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };

export const raised = (colors) => ({ boxShadow: `0 2px 8px ${colors.shadow}` });
