import { defineConfig } from 'drizzle-kit';
import { DRIZZLE_OPTIONS } from './src/db/database';

export default defineConfig({
  ...DRIZZLE_OPTIONS,
  dialect: 'postgresql',
  schema: './src/db/schema/index.ts',
  out: './drizzle',
});
