import type { DatabaseStatus } from '@/database/Database';

import { api, callService } from './api';

export const { useOpenDatabaseQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    openDatabase: build.query<DatabaseStatus, void>({
      queryFn: callService(({ database }) => database.open()),
    }),
  }),
});
