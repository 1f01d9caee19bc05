import { runExpo } from './expoCli.js';

// The Hermes compiler has no Linux Arm build.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

await runExpo([
  'export',
  '--platform=ios',
  '--platform=android',
  '--output-dir=dist-phones',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);
