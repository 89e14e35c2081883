import path from 'node:path';

// Relative to dist/cli.mjs, where this code runs.
export const WEB_DIR = path.join(import.meta.dirname, 'web');
export const MIGRATIONS_DIR = path.join(import.meta.dirname, '..', 'drizzle');

/** How the user runs this program, for the commands it suggests. */
export const CLI = process.env.npm_lifecycle_event?.match(/^(start|demo|cli)$/)
  ? 'npm run -s cli --'
  : 'ebike-tracker';
