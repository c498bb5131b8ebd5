/**
 * Reads and writes a table whose rows are records with an `id`. They cross the bridge to SQLite as
 * one JSON text, since each statement and row has a cost.
 */
export function recordTable(name, { textColumns, jsonColumns = [], order = 'id' }) {
  const columns = [...textColumns, ...jsonColumns];
  const fields = [
    ...textColumns.map((column) => `'${column}', ${column}`),
    ...jsonColumns.map((column) => `'${column}', json(${column})`),
  ];
  const write = `INSERT OR REPLACE INTO ${name} (${columns})
    SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?)`;
  const isAmong = (column) => `${column} IN (SELECT value FROM json_each(?))`;

  async function select(database, where = '1', ...params) {
    const { records } = await database.getFirstAsync(
      `SELECT json_group_array(json_object(${fields})) AS records
       FROM (SELECT * FROM ${name} WHERE ${where} ORDER BY ${order})`,
      params,
    );
    return JSON.parse(records);
  }

  return {
    select,
    selectAmong: (database, column, values) =>
      select(database, isAmong(column), JSON.stringify(values)),
    write: (database, records) => database.runAsync(write, [JSON.stringify(records)]),
    remove: (database, ids) =>
      database.runAsync(`DELETE FROM ${name} WHERE ${isAmong('id')}`, [JSON.stringify(ids)]),
  };
}
