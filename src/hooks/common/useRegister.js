import { createContext, useContext } from 'react';

export const RegisterContext = createContext(null);

/** The open register, to hand to a service. */
export const useRegister = () => useContext(RegisterContext).register;

/** A function that checks the phone's copy of the register, mends it, and starts the app again. */
export const useRepairRegister = () => useContext(RegisterContext).repair;
