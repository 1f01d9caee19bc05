import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The simulation replaces Date.now and registers module hooks, so it needs its own process. */
export async function runSimulationInChildProcess({ actionCount, seed }) {
  const args = ['test-utils/simulation/main.js', actionCount, seed];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  return JSON.parse(stdout);
}
