// Writes the database and the backup of the current schema and format versions, which later versions must still open.
import { unzipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/database/migrations/migrateDatabase';
import { FORMAT_VERSION, SNAPSHOT_PATH } from '@/services/backup/backupFormat';
import { createBackup } from '@/services/backup/createBackup';
import { deleteInstallations } from '@/test/installation/createInstallation';
import { createPopulatedInstallation } from '@/test/installation/createPopulatedInstallation';

const OUTPUT_DIRECTORY = `test/fixtures/storage/schema-${SCHEMA_VERSION}-format-${FORMAT_VERSION}`;

async function generateFixtures(): Promise<void> {
  const installation = await createPopulatedInstallation();
  const { file } = await createBackup(installation);
  const archive = await installation.fileStore.readBytes(file.uri);
  const snapshotFiles = unzipSync(archive, { filter: ({ name }) => name === SNAPSHOT_PATH });

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, bytes] of Object.entries({ ...snapshotFiles, 'backup.zip': archive })) {
    writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, bytes);
    console.log(`Wrote ${OUTPUT_DIRECTORY}/${fileName}`);
  }
}

void generateFixtures().finally(deleteInstallations);
