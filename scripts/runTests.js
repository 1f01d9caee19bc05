import { spawn } from 'node:child_process';
import { once } from 'node:events';

const failedCommands = [];

/** Runs the npm scripts `names` in order. None starts once any script has failed. */
async function runScripts(...names) {
  for (const name of names) {
    if (failedCommands.length > 0) return;
    const command = `npm run ${name}`;
    // Piped, so that concurrent scripts do not redraw each other's progress on a terminal.
    const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
    child.stdout.pipe(process.stdout);
    child.stderr.pipe(process.stderr);
    const [exitCode] = await once(child, 'close');
    if (exitCode !== 0) failedCommands.push(command);
  }
}

async function runServerAndBrowserTests() {
  await Promise.all([runScripts('test:rules', 'test:server'), runScripts('build')]);
  await runScripts('test:browser');
}

// Every worker of test:app compiles the same modules, so it gets fewer and runs beside the rest.
await Promise.all([runScripts('test:app -- --maxWorkers=50%'), runServerAndBrowserTests()]);

if (failedCommands.length > 0) {
  console.error(`Failed: ${failedCommands.join(', ')}`);
  process.exitCode = 1;
}
