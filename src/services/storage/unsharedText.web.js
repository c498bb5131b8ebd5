export const readUnsharedText = (name) => localStorage.getItem(name) ?? '';
export const writeUnsharedText = (name, text) => localStorage.setItem(name, text);
