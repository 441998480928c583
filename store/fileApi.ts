import type { StoredFileUri } from '@/domain/storedFile';
import { findLastSignature } from '@/services/files/signatureFiles';
import { listMissingFiles } from '@/services/files/storedFiles';

import { api, callService } from './api';

export const { useListMissingFilesQuery, useGetLastSignatureQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMissingFiles: build.query<StoredFileUri[], StoredFileUri[]>({ queryFn: callService(listMissingFiles) }),
    getLastSignature: build.query<StoredFileUri | null, string>({
      queryFn: callService(findLastSignature),
      providesTags: ['Order'],
    }),
  }),
});
