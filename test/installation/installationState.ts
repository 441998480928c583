import mapValues from 'lodash/mapValues';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, extname, join } from 'node:path';

import { listTables } from '@/database/sqlite/listTables';
import type { SqlValue } from '@/database/sqlite/SqlConnection';
import { STORAGE_DIRECTORIES } from '@/domain/storedFile';

import type { Installation } from './createInstallation';

type Row = Record<string, SqlValue>;

interface InstallationState {
  tables: Record<string, Row[]>;
  files: string[];
}

/** Reads every row and every stored file. A file is identified by its content, because a restore renames it. */
export function readState(installation: Installation): Promise<InstallationState> {
  function describeFile(fileUri: string): string {
    const path = join(installation.directory, 'documents', fileUri);
    const digest = existsSync(path) ? createHash('sha256').update(readFileSync(path)).digest('hex') : 'missing';
    return `${dirname(fileUri)}/${digest}${extname(fileUri)}`;
  }

  return installation.database.runExclusive(async (connection) => {
    const tables: InstallationState['tables'] = {};
    for (const { name } of await listTables(connection)) {
      const rows = await connection.execute<Row>(`SELECT * FROM ${name}`);
      tables[name] = rows.map((row) => mapValues(row, (value) => (isFileUri(value) ? describeFile(value) : value)));
    }
    return { tables, files: listFiles(installation, 'documents').map(describeFile).sort() };
  });
}

export function listFiles(installation: Installation, location: 'documents' | 'cache'): string[] {
  const directory = join(installation.directory, location);
  const paths = existsSync(directory) ? readdirSync(directory, { recursive: true, encoding: 'utf8' }) : [];
  return paths.filter((path) => statSync(join(directory, path)).isFile());
}

function isFileUri(value: SqlValue): value is string {
  return STORAGE_DIRECTORIES.some((directory) => String(value).startsWith(`${directory}/`));
}
