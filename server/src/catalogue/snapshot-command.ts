import { writeFile } from 'node:fs/promises';
import { configSchema, parseSettings } from '../config.ts';
import { connectDatabase } from '../database/connection.ts';
import { runCommand } from '../run-command.ts';
import { createSnapshot } from './create-snapshot.ts';

const DEFAULT_OUTPUT_PATH = 'app/assets/catalogue/snapshot.zip';

await runCommand(async () => {
  const outputPath = process.argv[2] ?? DEFAULT_OUTPUT_PATH;
  const settingsSchema = configSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true });
  const settings = parseSettings(settingsSchema, process.env);
  const { db } = connectDatabase(settings, console.error);
  const { archive, seriesCount } = await createSnapshot(db, settings.PUBLIC_URL);
  await db.destroy();
  await writeFile(outputPath, archive);
  console.log(`Wrote ${seriesCount} series (${archive.length} bytes) to ${outputPath}`);
});
