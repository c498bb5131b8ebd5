import { create } from 'zustand';

/** The `ground` that was opened for a `register`, once it has been, or the `error` in opening it. */
export const useGroundStore = create(() => ({ register: null, ground: null, error: null }));

export function openGround(register) {
  const settle = (outcome) =>
    useGroundStore.setState((state) => (state.register === register ? outcome : state));
  useGroundStore.setState({ register, ground: null, error: null });
  register.openGround().then(
    (ground) => settle({ ground }),
    (error) => settle({ error }),
  );
}

export function ensureGroundOpened(register) {
  if (useGroundStore.getState().register !== register) openGround(register);
}
