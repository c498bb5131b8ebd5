export function writeMapTables() {}
