const activeTags = new Set();

export const activateKeepAwakeAsync = async (tag) => void activeTags.add(tag);
export const deactivateKeepAwake = async (tag) => void activeTags.delete(tag);

/** For tests: whether the screen is being kept on. */
export const isKeptAwake = () => activeTags.size > 0;
