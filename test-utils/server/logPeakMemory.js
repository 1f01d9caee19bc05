import { writeSync } from 'node:fs';

// Preloaded with --import. NODE_OPTIONS is removed so that child processes do not load it too.
delete process.env.NODE_OPTIONS;

process.on('exit', () => {
  writeSync(
    process.stdout.fd,
    `${JSON.stringify({ peakRssBytes: process.resourceUsage().maxRSS * 1024 })}\n`,
  );
});
