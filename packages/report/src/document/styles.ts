/** The report's colours and style sheet. Paper has no dark theme. */
import interFont from './inter-font.json';

export const PAGE_MARGIN_PT = 40;

export const COLORS = {
  text: '#0F1B2D',
  muted: '#55647A',
  surface: '#FFFFFF',
  background: '#F3F5F9',
  border: '#E0E5EE',
  primary: '#0A5AD4',
  primaryTint: '#E5EEFD',
  success: '#0A7547',
  successTint: '#E0F4EA',
  warning: '#8F5400',
  warningTint: '#FFF0D1',
};

const SCREEN_FONT_SIZE_PCT = 87.5;
const MIN_SINGLE_COLUMN_FONT_SCALE = 1.5;

export const FONT_FAMILY = 'Inter, system-ui, sans-serif';

const FONT_FACES = interFont.faces
  .map(
    ({ weight, woff2Base64 }) => `
@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/woff2;base64,${woff2Base64}) format('woff2'); }`,
  )
  .join('');

const COLOR_VARIABLES = Object.entries(COLORS)
  .map(([name, color]) => `--${name}: ${color};`)
  .join(' ');

/** Lengths are in rem, so that one root size sets the density of each medium. */
export const BASE_STYLES = `${FONT_FACES}
:root { ${COLOR_VARIABLES} color-scheme: only light; font-size: ${SCREEN_FONT_SIZE_PCT}%; -webkit-text-size-adjust: 100%; }
* { box-sizing: border-box; margin: 0; }
body { font: 1rem/1.4 ${FONT_FAMILY}; color: var(--text); background: var(--surface); overflow-wrap: anywhere; text-rendering: geometricPrecision; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, h3, th, strong { font-weight: 600; }
ul { padding: 0; list-style: none; }
.sheet { padding: 1.5rem 16px 2.5rem; }
.muted { color: var(--muted); }
.prose { white-space: pre-line; }
`;

export const REPORT_STYLES = `
.masthead { display: flex; flex-wrap: wrap; gap: 1rem 2rem; align-items: center; justify-content: space-between; padding-bottom: 1.2rem; border-bottom: 3px solid var(--primary); }
.company { display: flex; flex: 1 1 18rem; gap: 1rem; align-items: center; }
.company img { flex: none; max-width: 11rem; max-height: 3.6rem; }
.company strong, h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.025em; }
.company .muted, .title p { font-size: 0.9rem; }
.facts { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 0.9rem 1.5rem; margin-top: 1.2rem; }
dt { font-size: 0.9rem; color: var(--muted); }
.facts dd { font-weight: 600; }
.facts dd.muted { font-size: 0.9rem; font-weight: 400; }
.stats { display: grid; grid-template-columns: 1.35fr 1fr; gap: 1rem; margin-top: 1.3rem; padding: 1.1rem 1.3rem; border-radius: 1.15rem; background: var(--background); break-inside: avoid; }
.stats dd { color: var(--muted); }
.stats strong { margin-right: 0.2rem; font-size: 2.1rem; line-height: 1.15; letter-spacing: -0.03em; color: var(--text); }
.notice { margin-top: 1rem; padding: 0.8rem 1.1rem; border: 1px solid; border-radius: 0.8rem; color: var(--warning); background: var(--warningTint); }

section { margin-top: 2.2rem; }
section > header { padding-bottom: 0.45rem; border-bottom: 2px solid var(--text); break-inside: avoid; break-after: avoid; }
section > header { display: flex; flex-wrap: wrap; gap: 0.1rem 1rem; align-items: baseline; justify-content: space-between; }
h2 { font-size: 1.4rem; line-height: 1.25; letter-spacing: -0.02em; }
h3 { font-size: 1.1rem; letter-spacing: -0.01em; }
section > p { margin-top: 0.7rem; }
section > header + p { break-after: avoid; }
.grid { display: grid; grid-template-columns: minmax(0, 1fr); column-gap: 2.2rem; align-items: start; }
.block { padding-top: 1.2rem; }
section > header + .block { padding-top: 0.6rem; }
.unbreakable { break-inside: avoid; }
.notes { margin-top: 0.4rem; font-size: 0.85rem; color: var(--muted); break-before: avoid; break-inside: avoid; }
.notes sup { margin-right: 0.3em; }
sup { font-size: 0.75em; font-weight: 400; line-height: 0; }

.scroller { overflow-x: auto; }
table { width: 100%; border-collapse: separate; border-spacing: 0; }
thead, tr { break-inside: avoid; }
tbody tr:nth-child(-n + 2) { break-after: avoid; }
tbody tr:nth-last-child(-n + 2) { break-before: avoid; }
th, td { padding: 0.45rem 0.55rem; border-bottom: 1px solid var(--border); text-align: left; vertical-align: baseline; overflow-wrap: normal; }
tr > :first-child { padding-left: 0; }
thead td { padding: 0 0 0.1rem; border: 0; overflow-wrap: anywhere; }
thead th { border-bottom-color: var(--text); font-size: 0.85rem; color: var(--muted); vertical-align: bottom; }
thead small { display: block; font-size: 0.9em; font-weight: 400; white-space: nowrap; }
tbody th { font-weight: 400; }
.text { min-width: 7.5rem; overflow-wrap: anywhere; }
.time, .nowrap { white-space: nowrap; }
.number { text-align: right; white-space: nowrap; }
.number + .text { padding-left: 1.8rem; }
td.number { font-variant-numeric: tabular-nums; }
td.number sup { display: inline-block; width: 0; text-indent: 0.1em; }
.group, .group + tr { break-after: avoid; }
tr:has(+ .group) { break-before: avoid; }
.group th { padding-top: 0.7rem; font-weight: 600; overflow-wrap: anywhere; }
.dry { font-weight: 600; color: var(--success); }
.check { width: 0.8em; height: 0.8em; margin-right: 0.25em; fill: none; stroke: currentColor; stroke-width: 1.8; }

.chart > svg { display: block; margin: 0.2rem 0; width: 100%; height: auto; }
.legend { display: flex; flex-wrap: wrap; gap: 0.1rem 0.6rem; font-size: 0.8rem; color: var(--muted); }
.legend svg { width: 2.2em; height: 1em; margin-right: 0.25em; vertical-align: -0.12em; }

@media screen and (max-width: 699px) {
  .facts > :first-child { grid-column: 1 / -1; }
  table { font-size: 0.93rem; }
  th, td { padding-right: 0.3rem; padding-left: 0.3rem; }
  thead th.number { white-space: normal; }
  .stacked { position: relative; display: grid; grid-template-columns: repeat(var(--cell-count), auto); min-width: min-content; }
  .stacked thead, .stacked tbody, .stacked tr { display: contents; }
  .stacked .text { min-width: 5.4rem; }
  .stacked .time { white-space: normal; }
  .stacked tr > :first-child { position: sticky; left: 0; grid-column: 1 / -1; max-width: calc(100vw - 32px); padding-bottom: 0; border: 0; }
  .stacked tr > :nth-child(2) { padding-left: 0; }
  .stacked thead th { display: grid; align-content: end; }
  .stacked thead th:first-child { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
  .stacked tbody td { padding-top: 0.1rem; }
  .stacked tbody th { font-weight: 600; }
  .stacked .group th { font-size: 0.85rem; color: var(--muted); }
}
@media print, (min-width: 700px) {
  .title { text-align: right; }
  .stacked .number { min-width: 4.4rem; }
  .facts { grid-template-columns: none; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); }
  .stats { grid-template-columns: 1.3fr 1.2fr 1fr 1fr; }
  .grid { grid-template-columns: repeat(2, minmax(0, 1fr)); }
}
@media screen and (min-width: 700px) {
  .sheet { padding: 2.5rem; }
}
@media screen and (min-width: 980px) {
  body { padding: 2.5rem 0; background: var(--border); }
  .sheet { max-width: 920px; margin: 0 auto; padding: 4rem; border-radius: 6px; background: var(--surface); box-shadow: 0 2px 16px rgba(15, 27, 45, 0.08); }
}
@media print {
  :root { font-size: 11.5px; }
  .sheet { padding: 0; }
  .scroller { overflow: visible; }
  th, td { padding-top: 0.3rem; padding-bottom: 0.3rem; }
}
`;

/** Enlarged text leaves a phone room for only one column of the summary. */
export function createFontScaleStyles(fontScale: number): string {
  const rootStyles = `@media screen { :root { font-size: ${SCREEN_FONT_SIZE_PCT * fontScale}%; } }`;
  if (fontScale < MIN_SINGLE_COLUMN_FONT_SCALE) return rootStyles;
  return `${rootStyles}
@media screen and (max-width: 699px) {
  .company { flex-direction: column; align-items: flex-start; }
  .facts, .stats { grid-template-columns: minmax(0, 1fr); }
}`;
}

/** Escapes every character that could end the string or the style element. */
function toCssString(text: string): string {
  return `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

/** Engines without page margin boxes, such as iOS's, print no running footer. */
export function createPageStyles(footerText: string): string {
  const font = `font: 9px ${FONT_FAMILY}; color: ${COLORS.muted};`;
  return `
@page {
  size: letter;
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-left { content: ${toCssString(footerText)}; ${font} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${font} }
}
`;
}
