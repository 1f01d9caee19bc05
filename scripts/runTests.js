import { spawn } from 'node:child_process';
import { once } from 'node:events';

async function runScript(name) {
  // Piped, so that concurrent scripts do not redraw each other's progress on a terminal.
  const child = spawn(`npm run ${name}`, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  const [exitCode] = await once(child, 'close');
  return exitCode === 0;
}

/** Resolves to the first of `names` that fails, or null. */
async function runSerially(names) {
  for (const name of names) if (!(await runScript(name))) return name;
  return null;
}

/** Runs each list of script names at the same time. Exits this process if any script fails. */
async function runConcurrently(...nameLists) {
  const failedNames = (await Promise.all(nameLists.map(runSerially))).filter(Boolean);
  if (failedNames.length === 0) return;
  console.error(`Failed: ${failedNames.map((name) => `npm run ${name}`).join(', ')}`);
  process.exit(1);
}

// Every worker of test:app compiles the same modules, so it gets fewer and runs beside the others.
await runConcurrently(['test:server', 'test:rules'], ['test:app -- --maxWorkers=50%'], ['build']);
await runConcurrently(['test:browser']);
