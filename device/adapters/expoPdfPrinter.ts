import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import type { PdfPrinter } from '../PdfPrinter';

/** Neither platform rejects when the system terminates the renderer process. */
const PRINT_TIMEOUT_MS = 90_000;

/** Concurrent calls can hang on Android. */
const printMutex = new Mutex();

export const expoPdfPrinter: PdfPrinter = {
  printToFile: (request) =>
    printMutex.runExclusive(async () => {
      // Without `textZoom`, Android applies the system font scale to the PDF.
      const pendingResult = printToFileAsync({ ...request, textZoom: 100 });
      const { uri } = await pTimeout(pendingResult, { milliseconds: PRINT_TIMEOUT_MS });
      return uri;
    }),
};
