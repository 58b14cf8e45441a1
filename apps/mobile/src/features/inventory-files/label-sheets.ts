import type { Row } from '@drying/protocol/tables';
import { countLabelsPerSheet, type LabelFormat } from '@drying/report/labels/label-formats';
import { drawQrCode } from '@drying/report/labels/qr-code';
import { renderLabels } from '@drying/report/labels/render-labels';
import { describeUnitType } from '../inventory/describe-unit';

/** Bounds the size of the document that the system's print engine lays out. */
export const MAX_LABEL_COUNT = 600;

export function listOwnerLines({ name, phone }: Row<'companies'>): string[] {
  return [name, phone].filter(Boolean);
}

/** Each QR code holds only its unit's serial. */
export async function buildLabelsHtml(
  units: readonly Row<'equipment'>[],
  company: Row<'companies'>,
  format: LabelFormat,
): Promise<string> {
  const labels = [];
  for (const [index, unit] of units.entries()) {
    // Encoding blocks the JavaScript thread, so the screen gets a turn before each sheet.
    if (index % countLabelsPerSheet(format) === 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    const { serial, type } = unit;
    labels.push({ serial, description: describeUnitType(type, unit), code: drawQrCode(serial) });
  }
  return renderLabels({ labels, format, ownerLines: listOwnerLines(company) });
}
