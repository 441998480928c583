import { CHUNK_SIZE_BYTES } from '../files/readChunks';

export interface ProgressOptions {
  /** Aborting makes the operation reject with a `CancellationError`, after it has removed what it wrote. */
  signal?: AbortSignal;
  /** `fraction` is 1 once the operation can no longer be canceled. */
  onProgress?: (fraction: number) => void;
}

export class CancellationError extends Error {}

export interface ProgressTracker {
  addBytes(byteCount: number): Promise<void>;
  /** The last point at which a cancellation takes effect. */
  finish(): void;
}

export function createProgressTracker(totalBytes: number, { signal, onProgress }: ProgressOptions): ProgressTracker {
  let processedBytes = 0;
  let reportedBytes = 0;

  function throwIfCanceled(): void {
    if (signal?.aborted) {
      throw new CancellationError(`Canceled: processedBytes=${processedBytes}, totalBytes=${totalBytes}`);
    }
  }

  return {
    async addBytes(byteCount) {
      processedBytes += byteCount;

      if (processedBytes - reportedBytes >= CHUNK_SIZE_BYTES && processedBytes < totalBytes) {
        reportedBytes = processedBytes;
        onProgress?.(processedBytes / totalBytes);
        // File access is synchronous on a phone, so only a timer lets the screen draw and handle a tap.
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
      throwIfCanceled();
    },

    finish() {
      throwIfCanceled();
      onProgress?.(1);
    },
  };
}
