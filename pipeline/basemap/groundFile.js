import { format, parse } from 'node:path';

/** The ground is a second database, beside its register: register.db has register-ground.db. */
export function groundFileOf(registerFile) {
  const { dir, name, ext } = parse(registerFile);
  return format({ dir, name: `${name}-ground`, ext });
}
