import { getLatest } from '@drying/domain/time';
import { JOB_TABLE_NAMES, type JobRecords } from '@drying/protocol/tables';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { buildReportHtml, type ReportSource } from './report-export';

type PreviewState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; html: string; recordsVersion: string };

export interface ReportPreview {
  state: PreviewState;
  /** True when the job changed after the preview was built. */
  isOutdated: boolean;
  rebuild(): void;
}

const REPORTED_TABLES = JOB_TABLE_NAMES.filter((table) => !table.startsWith('alert_'));

/** Unlike object identity, it stays the same when a sync returns this phone's own rows. */
function getRecordsVersion(records: JobRecords): string {
  const rows = [
    records.job,
    ...REPORTED_TABLES.flatMap<{ updated_at: string }>((table) => records[table]),
  ];
  return `${rows.length} ${getLatest(rows.map((row) => row.updated_at))}`;
}

/** New readings do not rebuild the preview, because loading it again loses the scroll position. */
export function useReportPreview(source: ReportSource): ReportPreview {
  const [state, setState] = useState<PreviewState>({ status: 'loading' });
  const [requestCount, setRequestCount] = useState(0);
  const recordsVersion = useMemo(() => getRecordsVersion(source.records), [source.records]);

  const buildPreview = useEffectEvent(() =>
    buildReportHtml(source).then<PreviewState, PreviewState>(
      (html) => ({ status: 'ready', html, recordsVersion }),
      (error: unknown) => ({ status: 'failed', error }),
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    void buildPreview().then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
    };
  }, [source.isFullyPulled, requestCount]);

  return {
    state,
    isOutdated: state.status === 'ready' && state.recordsVersion !== recordsVersion,
    rebuild() {
      setState({ status: 'loading' });
      setRequestCount((count) => count + 1);
    },
  };
}
