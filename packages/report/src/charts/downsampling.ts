export interface Sample {
  timeMs: number;
  value: number;
  /** False for a gateway reading. */
  isOnSite: boolean;
}

/** About one bucket per four pixels of a phone's plot. */
const DEFAULT_BUCKET_COUNT = 80;

/**
 * Keeps the lowest and the highest sample of each time bucket, both ends, and every on-site
 * sample. Averaging and LTTB can both drop a spike. `samples` must be ordered by time.
 */
export function downsampleSeries(samples: Sample[], bucketCount = DEFAULT_BUCKET_COUNT): Sample[] {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last || samples.length <= 2 * bucketCount) return samples;

  const bucketWidthMs = (last.timeMs - first.timeMs + 1) / bucketCount;
  const buckets: { lowest: Sample; highest: Sample }[] = [];
  const getBucketIndex = ({ timeMs }: Sample): number =>
    Math.floor((timeMs - first.timeMs) / bucketWidthMs);
  for (const sample of samples) {
    const bucket = (buckets[getBucketIndex(sample)] ??= { lowest: sample, highest: sample });
    if (sample.value < bucket.lowest.value) bucket.lowest = sample;
    else if (sample.value > bucket.highest.value) bucket.highest = sample;
  }

  return samples.filter((sample) => {
    const bucket = buckets[getBucketIndex(sample)];
    const isExtreme = sample === bucket?.lowest || sample === bucket?.highest;
    return isExtreme || sample.isOnSite || sample === first || sample === last;
  });
}
