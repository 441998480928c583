import type { DatabaseStatus } from '@/database/Database';
import { deleteUnusedFiles } from '@/services/files/unusedFiles';

import { api, callService, runCommand } from './api';

export const { useOpenDatabaseQuery, useDeleteUnusedFilesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    openDatabase: build.query<DatabaseStatus, void>({
      queryFn: callService(({ database }) => database.open()),
    }),
    deleteUnusedFiles: build.mutation<null, void>({ queryFn: runCommand(deleteUnusedFiles) }),
  }),
});
