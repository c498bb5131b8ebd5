import { useCallback, useEffect, useMemo, useState } from 'react';
import { openRegister } from '../../services/register/openRegister';

/** Opens the register once. `repair` checks the whole copy, and makes it again if it is damaged. */
export function useOpenedRegister() {
  const [outcome, setOutcome] = useState({});

  const open = useCallback((options) => {
    openRegister(options).then(
      (register) => setOutcome({ register }),
      (error) => setOutcome({ error }),
    );
  }, []);

  const repair = useCallback(() => {
    setOutcome({});
    open({ verify: true });
  }, [open]);

  useEffect(() => open(), [open]);
  return useMemo(() => ({ ...outcome, repair }), [outcome, repair]);
}
