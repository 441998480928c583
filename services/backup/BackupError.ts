export type BackupFailure = 'foreign' | 'truncated' | 'altered' | 'newer' | 'unsafePath' | 'insufficientSpace';

/** A failure whose cause the app can name to the user. */
export class BackupError extends Error {
  readonly reason: BackupFailure;
  /** The space to free, when `reason` is `insufficientSpace`. */
  readonly missingSpaceBytes: number;

  constructor(reason: BackupFailure, details: string, missingSpaceBytes = 0) {
    super(`Backup operation failed: reason=${reason}, ${details}`);
    this.reason = reason;
    this.missingSpaceBytes = missingSpaceBytes;
  }
}

/** Resolves to the `BackupError` that `operation` rejects with. Any other error stays a rejection. */
export async function catchBackupError<Result>(operation: Promise<Result>): Promise<Result | BackupError> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof BackupError) {
      return error;
    }
    throw error;
  }
}
