import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Runs the browser tests with pictures and axe on, and fails if they leave a screen out.
const folder = resolve('.data/screens');
rmSync(folder, { recursive: true, force: true });
const { status } = spawnSync('npm', ['run', 'test:e2e'], {
  stdio: 'inherit',
  env: { ...process.env, SCREENS: folder },
});

const stacks = 'mobile/src/navigation/stacks';
const declared = readdirSync(stacks).flatMap(
  (file) => readFileSync(join(stacks, file), 'utf8').match(/\b[A-Z]\w+(?=: \{\s+component)/g) ?? [],
);
const pictured = new Set(readFileSync(join(folder, 'screens.txt'), 'utf8').split('\n'));
const missed = ['Home', 'Library', 'Store', 'Social', ...declared].filter((name) => !pictured.has(name));

console.log(
  missed.length > 0 ? `No test inspects: ${missed.join(', ')}` : `Every screen is pictured in ${folder}`,
);
process.exitCode = status === 0 && missed.length === 0 ? 0 : 1;
