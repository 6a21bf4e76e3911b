// Installs the dependencies unless they already match. Plain JavaScript, since it runs before
// anything that could compile TypeScript is there.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';

if (Number.parseInt(process.versions.node, 10) < 20) {
  console.error(`Node 20 or later is needed; this is ${process.version}.`);
  process.exit(1);
}

// An unpacked `npm pack` has no lockfile until the first install.
const locked = () => existsSync('package-lock.json');
const wanted = () =>
  createHash('sha256')
    .update(readFileSync(locked() ? 'package-lock.json' : 'package.json'))
    .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted()) {
  console.log('Installing dependencies…');
  execSync(`npm ${locked() ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
  writeFileSync(STAMP, wanted());
}
