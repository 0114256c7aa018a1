import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
}

/** The files, at any depth, that have these bytes in them. */
export const filesHolding = (folder, bytes) => filesUnder(folder).filter((file) => readFileSync(file).includes(bytes));
