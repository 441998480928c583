export interface PrintRequest {
  html: string;
  /** The page size, in whole points. */
  width: number;
  height: number;
}

export interface PdfPrinter {
  /** Resolves to the URI of a temporary PDF file. */
  printToFile(request: PrintRequest): Promise<string>;
}
