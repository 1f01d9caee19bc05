import { TestEnvironment } from 'jest-environment-node';
import { importUnsandboxed } from './importUnsandboxed.js';

export default class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.importUnsandboxed = importUnsandboxed;
  }
}
