import { useEffect } from 'react';
import { countVisits, selectVisits } from '../services/passport/visitTable.js';
import { userDatabase } from '../services/storage/userDatabase.js';

// The first run of these is several times slower than the next, so it is not left to a tap.
const readPassportOnce = (database) =>
  Promise.all([countVisits(database), selectVisits(database, { limit: 1 })]);

/**
 * Opens the user database before a tap needs it. On the web that fetches its engine, which has to
 * happen while there is still a connection.
 */
export function useUserDatabaseOpened() {
  useEffect(() => {
    // The screen that needs the database opens it again, and says what is wrong.
    userDatabase()
      .then(readPassportOnce)
      .catch(() => {});
  }, []);
}
