import { getDocumentProxy } from 'unpdf';

/** Footnote markers are the only text this small. */
const MAX_MARKER_HEIGHT_PT = 6.5;

/** Each page's lines in drawing order, without footnote markers and with single spaces. */
export async function readPdfPages(pdf: Uint8Array): Promise<string[][]> {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pages: string[][] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const text = items
      .filter((item) => 'str' in item)
      .map(({ str, height, hasEOL }) => {
        const isMarker = height <= MAX_MARKER_HEIGHT_PT && /^[a-z,]+$/.test(str);
        return (isMarker ? ' ' : str) + (hasEOL ? '\n' : '');
      })
      .join('');
    pages.push(
      text
        .split('\n')
        .map((line) => line.replace(/\s+/g, ' ').trim())
        .filter(Boolean),
    );
  }
  return pages;
}
