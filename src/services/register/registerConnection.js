import QuickLRU from 'quick-lru';

const STATEMENT_CACHE_SIZE = 100;

export const READ_PRAGMAS = `
  PRAGMA query_only = ON;
  -- Nothing writes to the register, so its lock is taken once and not for every statement.
  PRAGMA locking_mode = EXCLUSIVE;
  -- Pages are read in place, which takes a tenth off the slower searches.
  PRAGMA mmap_size = 268435456;
  PRAGMA temp_store = MEMORY;
  -- Every index that a query needs was built; making one up means reading a whole table.
  PRAGMA automatic_index = OFF`;

/**
 * The one shape in which services see the register, whichever SQLite engine holds it.
 * Reads are synchronous: each is an indexed query of a few milliseconds, so screens need no
 * loading state and an old answer can never overtake a new one.
 *
 * `prepare(sql)` gives `{ all(params), finalize() }`, with rows as objects.
 */
export function connectRegister(prepare) {
  const statements = new QuickLRU({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => statement.finalize(),
  });
  const statementFor = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);

  const all = (sql, params = []) => statementFor(sql).all(params);
  return { all, get: (sql, params) => all(sql, params)[0] ?? null };
}
