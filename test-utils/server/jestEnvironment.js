import { TestEnvironment } from 'jest-environment-node';
import { importUnsandboxed } from './importUnsandboxed.js';

// No test crashes PostgreSQL itself, so a commit need not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';

export default class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.importUnsandboxed = importUnsandboxed;
  }
}
