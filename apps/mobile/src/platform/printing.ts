import type { FilePath } from './files';

export interface PdfOptions {
  /** Self-contained: images as data URIs, charts as inline SVG. */
  html: string;
  /** With its ".pdf" extension. Pass text typed by users through `toSafeFileName`. */
  fileName: string;
  /**
   * The page margin on iOS, in points (72 per inch). Android takes its margin from the `@page`
   * rule in `html`, so both must state the same value.
   */
  marginPt: number;
}

export interface Printing {
  /** Renders US Letter pages to a file in the cache. */
  printToPdf(options: PdfOptions): Promise<FilePath>;
}
