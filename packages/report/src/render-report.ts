/** The one HTML document behind the PDF, the in-app preview and the public page. */
import { h } from 'preact';
import { render } from 'preact-render-to-string';
import { NoticePage, type Notice } from './document/notice-page';
import { ReportPage } from './document/report-page';
import { createFontScaleStyles } from './document/styles';
import type { DryingLog } from './drying-log';

const DOCTYPE = '<!doctype html>';

/** Image sources: data URIs on the phone, URLs on the public page. */
export interface ReportImages {
  logo: string | null;
  /** By photo id. A photo without an entry is marked as missing. */
  photos: ReadonlyMap<string, string>;
  /** By photo id: what a click on the photo opens. */
  fullSizePhotoUrls?: ReadonlyMap<string, string>;
}

export function renderReport(log: DryingLog, images: ReportImages): string {
  return DOCTYPE + render(h(ReportPage, { log, images }));
}

/** Scales the text of a rendered report on screen, without rendering it again. */
export function scaleReportText(html: string, fontScale: number): string {
  return html.replace('</head>', `<style>${createFontScaleStyles(fontScale)}</style></head>`);
}

export function renderNoticePage(notice: Notice): string {
  return DOCTYPE + render(h(NoticePage, { notice }));
}
