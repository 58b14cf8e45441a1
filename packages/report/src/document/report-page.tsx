/** @jsxImportSource preact */
import { formatDateRange, formatDateTime, formatTimeZone } from '@drying/domain/formatting';
import { getEndOfDay } from '@drying/domain/time';
import type { VNode } from 'preact';
import type { DryingLog } from '../drying-log';
import { HtmlPage } from './html-page';
import type { SectionProps } from './layout';
import { SECTION_STYLES, SECTIONS } from './sections';
import { createPageStyles, REPORT_STYLES } from './styles';

/** Longer text would wrap in the page margin. */
const MAX_FOOTER_PART_LENGTH = 55;

/** "Central Daylight Time", or both names when the clocks changed during the job. */
function describeTimeZone({ period, records }: DryingLog): string {
  const zone = records.job.time_zone;
  const names = [period.firstDate, period.lastDate].map((date) =>
    formatTimeZone(getEndOfDay(date, zone), zone),
  );
  return [...new Set(names)].join(', then ');
}

function getFooterText({ records: { company, job } }: DryingLog): string {
  return [company.name, job.claim_number ? `Claim ${job.claim_number}` : job.name]
    .map((part) => [...part])
    .map((characters) =>
      characters.length > MAX_FOOTER_PART_LENGTH
        ? `${characters.slice(0, MAX_FOOTER_PART_LENGTH).join('')}…`
        : characters.join(''),
    )
    .join(' · ');
}

function Masthead({ log, images }: SectionProps): VNode {
  const { name, address, phone, email } = log.records.company;
  const contactLines = [address, [phone, email].filter(Boolean).join(' · ')].filter(Boolean);
  return (
    <header class="masthead">
      <div class="company">
        {images.logo !== null && <img src={images.logo} alt="" />}
        <div>
          <strong>{name}</strong>
          {contactLines.map((line) => (
            <p class="muted">{line}</p>
          ))}
        </div>
      </div>
      <div class="title">
        <h1>Drying report</h1>
        <p class="muted">
          {formatDateRange(log.period.firstDate, log.period.lastDate)} · {describeTimeZone(log)}
        </p>
        <p class="muted">Prepared {formatDateTime(log.now, log.records.job.time_zone)}</p>
      </div>
    </header>
  );
}

export function ReportPage({ log, images }: SectionProps): VNode {
  const { job } = log.records;
  const styles = [REPORT_STYLES, ...SECTION_STYLES, createPageStyles(getFooterText(log))];
  return (
    <HtmlPage title={`Drying report: ${job.name}`} styles={styles.join('')}>
      <div class="sheet">
        <Masthead log={log} images={images} />
        <main>
          {SECTIONS.map((ReportSection) => (
            <ReportSection log={log} images={images} />
          ))}
        </main>
      </div>
    </HtmlPage>
  );
}
