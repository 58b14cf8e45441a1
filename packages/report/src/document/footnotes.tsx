/** @jsxImportSource preact */
import type { VNode } from 'preact';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** a to z, then aa, ab and so on. A digit after a reading could be misread as part of it. */
function getMarker(index: number): string {
  const prefix = index < LETTERS.length ? '' : getMarker(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** Collects one table's footnotes while its rows are built. Equal texts share a marker. */
export class Footnotes {
  private readonly markersByText = new Map<string, string>();

  /** Returns the superscript for a cell, or null when every text is null. */
  addNotes(...texts: (string | null)[]): VNode | null {
    const markers = texts.filter((text) => text !== null).map((text) => this.assignMarker(text));
    return markers.length > 0 ? <sup>{markers.join(',')}</sup> : null;
  }

  listNotes(): VNode[] {
    return [...this.markersByText].map(([text, marker]) => (
      <>
        <sup>{marker}</sup>
        {text}
      </>
    ));
  }

  private assignMarker(text: string): string {
    const marker = this.markersByText.get(text) ?? getMarker(this.markersByText.size);
    this.markersByText.set(text, marker);
    return marker;
  }
}
