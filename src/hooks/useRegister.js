import { createContext, useContext } from 'react';

export const RegisterContext = createContext(null);

/** The open register, to hand to a service. */
export const useRegister = () => useContext(RegisterContext);
