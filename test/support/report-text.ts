import { buildDryingLog } from '@drying/report/drying-log';
import { renderReport } from '@drying/report/render-report';

export const REPORT_OPTIONS = {
  now: '2026-10-07T15:20:00.000Z',
  audience: 'company',
  isFullyPulled: true,
} as const;

export function renderHtml(records, options = {}, logo = null) {
  return renderReport(buildDryingLog(records, { ...REPORT_OPTIONS, ...options }), {
    logo,
    photos: new Map(),
  });
}

/** The visible text, with single spaces between elements and footnote markers in brackets. */
export function renderText(records, options = {}) {
  return renderHtml(records, options)
    .replace(/<style[^]*?<\/style>/g, '')
    .replace(/<sup>(.*?)<\/sup>/g, '[$1] ')
    .replace(/<[a-z/!][^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
