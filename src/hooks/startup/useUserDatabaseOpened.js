import { useEffect } from 'react';
import { countPassport, listVisits } from '../../services/passport/visits.js';

/**
 * Reads the user database once before a tap needs it, as a first read is several times slower. On
 * the web that also fetches its engine, which has to happen while there is still a connection.
 */
export function useUserDatabaseOpened() {
  useEffect(() => {
    // The screen that needs the database opens it again, and says what is wrong.
    Promise.all([countPassport(), listVisits(1)]).catch(() => {});
  }, []);
}
