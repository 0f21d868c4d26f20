import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from './shell.js';

export function filesUnder(target) {
  if (!statSync(target).isDirectory()) return [target];
  return readdirSync(target)
    .sort()
    .flatMap((name) => filesUnder(path.join(target, name)));
}

/** Remembers in `file` which `inputs` something was made from, to tell later whether it is stale. */
export function stampOf(file, inputs, salt = '') {
  const hash = createHash('sha256').update(salt);
  for (const input of inputs.flatMap((name) => filesUnder(inRoot(name)))) {
    if (!input.endsWith('.test.js'))
      hash.update(path.relative(inRoot(), input)).update(readFileSync(input));
  }
  const digest = hash.digest('hex');
  return {
    isFresh: existsSync(inRoot(file)) && readFileSync(inRoot(file), 'utf8') === digest,
    write: () => writeFileSync(inRoot(file), digest),
  };
}
