import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Copies a database with the backup and restore commands of docs/operations.md. */
export async function backUpAndRestore(sourceUrl, targetUrl) {
  const cwd = await mkdtemp(join(tmpdir(), 'tabard-backup-'));
  const runCommand = (command, args) => promisify(execFile)(command, args, { cwd });
  try {
    await runCommand('pg_dump', ['--format=custom', '--file=tabard.dump', sourceUrl]);
    await runCommand('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      `--dbname=${targetUrl}`,
      'tabard.dump',
    ]);
  } finally {
    await rm(cwd, { recursive: true });
  }
}
