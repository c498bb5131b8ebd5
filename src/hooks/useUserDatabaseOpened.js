import { useEffect } from 'react';
import { userDatabase } from '../services/storage/userDatabase.js';

/**
 * Opens the user database before a tap needs it. On the web that fetches its engine, which has to
 * happen while there is still a connection.
 */
export function useUserDatabaseOpened() {
  useEffect(() => {
    // The screen that needs the database opens it again, and says what is wrong.
    userDatabase().catch(() => {});
  }, []);
}
