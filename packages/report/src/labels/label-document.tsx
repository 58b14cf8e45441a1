/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { HtmlPage } from '../document/html-page';
import { countLabelsPerSheet, type LabelFormat } from './label-formats';
import type { QrCodeDrawing } from './qr-code';

/** The width of a wide upper-case character in Inter, in em. */
const CHARACTER_WIDTH_EM = 0.72;
const MIN_SERIAL_SIZE_IN = 0.1;

export interface Label {
  serial: string;
  description: string;
  code: QrCodeDrawing;
}

export interface LabelDocumentProps {
  labels: Label[];
  format: LabelFormat;
  /** The lines that name the owner. */
  ownerLines: string[];
}

/** A sheet is shorter than the page, so rounding never adds a blank one. */
function createStyles({ columnCount, widthIn, heightIn, columnGapIn }: LabelFormat): string {
  return `
@page { size: letter; margin: 0; }
body { color: #000; }
.label-sheet { display: grid; grid-template-columns: repeat(${columnCount}, ${widthIn}in); grid-auto-rows: ${heightIn}in; column-gap: ${columnGapIn}in; justify-content: center; width: 8.5in; padding-top: 0.5in; }
.label-sheet + .label-sheet { break-before: page; }
.label { display: flex; align-items: center; padding: 0 0.1in 0 0.05in; overflow: hidden; font-size: ${0.055 + 0.04 * heightIn}in; line-height: 1.25; }
.label svg { flex: none; width: ${0.9 * heightIn}in; height: ${0.9 * heightIn}in; }
.label div { min-width: 0; }
.label strong { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; line-height: 1.15; letter-spacing: -0.01em; }
.label p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.label strong + p { margin-bottom: ${0.06 * heightIn}in; }
`;
}

/** The largest size at which the serial fits on one line. */
function getSerialSizeIn(serial: string, { widthIn, heightIn }: LabelFormat): number {
  const fittingSizeIn = (widthIn - heightIn - 0.05) / (serial.length * CHARACTER_WIDTH_EM);
  return Math.max(MIN_SERIAL_SIZE_IN, Math.min(0.08 + 0.14 * heightIn, fittingSizeIn));
}

export function LabelDocument({ labels, format, ownerLines }: LabelDocumentProps): VNode {
  const sheetSize = countLabelsPerSheet(format);
  const sheets = Array.from({ length: Math.ceil(labels.length / sheetSize) }, (_, index) =>
    labels.slice(index * sheetSize, (index + 1) * sheetSize),
  );
  return (
    <HtmlPage title="Equipment labels" styles={createStyles(format)}>
      {sheets.map((sheetLabels) => (
        <div class="label-sheet">
          {sheetLabels.map(({ serial, description, code }) => (
            <div class="label">
              <svg viewBox={code.viewBox} aria-hidden="true">
                <path d={code.path} />
              </svg>
              <div>
                <strong style={{ fontSize: `${getSerialSizeIn(serial, format).toFixed(3)}in` }}>
                  {serial}
                </strong>
                {[description, ...ownerLines].map((line) => (
                  <p>{line}</p>
                ))}
              </div>
            </div>
          ))}
        </div>
      ))}
    </HtmlPage>
  );
}
