export function writeSearchIndex() {}
