/** @jsxImportSource preact */
import { formatDate, formatNumber } from '@drying/domain/formatting';
import { sumBy } from '@drying/domain/numbers';
import { countDaysBetween } from '@drying/domain/time';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { VNode } from 'preact';
import type { SectionProps } from '../document/layout';

interface FactProps {
  label: string;
  /** Empty strings and nulls are left out. */
  lines: (string | null)[];
  details: (string | null)[];
}

function Fact({ label, lines, details }: FactProps): VNode | null {
  if (![...lines, ...details].some(Boolean)) return null;
  return (
    <div>
      <dt>{label}</dt>
      {lines.map((line) => line && <dd>{line}</dd>)}
      {details.map((detail) => detail && <dd class="muted">{detail}</dd>)}
    </div>
  );
}

function Stat({ label, value, detail }: { label: string; value: number; detail?: string }): VNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>
        <strong>{formatNumber(value)}</strong> {detail}
      </dd>
    </div>
  );
}

function formatShare(total: number, extraCount: number, extraLabel: string): string {
  return extraCount > 0 ? `of ${total}, ${extraCount} ${extraLabel}` : `of ${total}`;
}

export function SummarySection({ log }: SectionProps): VNode {
  const { job } = log.records;
  const { dryCount, pointCount, removedCount } = log.progress;
  const dayCount = countDaysBetween(log.period.firstDate, log.period.lastDate) + 1;
  const sumDays = (type: EquipmentType): number =>
    sumBy(log.equipmentDays.lines, (line) => (line.type === type ? line.days : 0));

  return (
    <>
      {!log.isFullyPulled && (
        <p class="notice">
          <strong>This report may be incomplete.</strong> Part of the job had not reached this phone
          when it was prepared.
        </p>
      )}
      <dl class="facts">
        <Fact
          label="Property"
          lines={[job.name, job.address]}
          details={[[job.customer_name, job.customer_phone].filter(Boolean).join(' · ')]}
        />
        <Fact
          label="Loss"
          lines={[job.loss_source, `Class ${job.loss_class} · Category ${job.category}`]}
          details={[
            job.loss_date && `Date of loss ${formatDate(job.loss_date)}`,
            job.completed_at === null
              ? 'Job in progress'
              : `Job closed ${formatDate(log.resolveDate(job.completed_at))}`,
          ]}
        />
        <Fact
          label="Claim"
          lines={[job.carrier, job.claim_number && `Claim ${job.claim_number}`]}
          details={[job.adjuster_name && `Adjuster ${job.adjuster_name}`]}
        />
      </dl>
      <dl class="stats">
        <Stat
          label="Points at dry goal"
          value={dryCount}
          detail={formatShare(pointCount, removedCount, 'removed')}
        />
        <Stat
          label="Days on site"
          value={log.onSiteDates.length}
          detail={formatShare(dayCount, log.remoteDates.length, 'remote')}
        />
        <Stat label="Dehumidifier days" value={sumDays('dehumidifier')} />
        <Stat label="Air mover days" value={sumDays('air_mover')} />
      </dl>
      {job.completed_at !== null && job.close_note !== '' && (
        <p class="block prose">
          <strong>Closing note.</strong> {job.close_note}
        </p>
      )}
    </>
  );
}
