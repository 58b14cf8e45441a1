import { formatShortDate, formatWeekday, formatWeekdayDate } from '@drying/domain/formatting';
import type { ReactElement } from 'react';
import { ChipScroller } from '../../ui/chips';
import { SegmentedControl, type Option } from '../../ui/segmented-control';

const MAX_SEGMENT_COUNT = 5;

interface MapDayPickerProps {
  /** Ascending. */
  dates: string[];
  value: string | null;
  onChange: (date: string) => void;
}

/** A scroller starts with the latest day, so that the default selection is visible. */
export function MapDayPicker({ dates, ...selection }: MapDayPickerProps): ReactElement | null {
  if (dates.length < 2) return null;
  const createOptions = (format: (date: string) => string): Option<string>[] =>
    dates.map((date) => ({
      value: date,
      label: format(date),
      accessibilityLabel: formatWeekdayDate(date),
    }));
  const weekdayOptions = createOptions(formatWeekday);
  const areWeekdaysDistinct =
    new Set(weekdayOptions.map(({ label }) => label)).size === dates.length;
  return dates.length <= MAX_SEGMENT_COUNT && areWeekdaysDistinct ? (
    <SegmentedControl label="Day" options={weekdayOptions} {...selection} />
  ) : (
    <ChipScroller label="Day" options={createOptions(formatShortDate).reverse()} {...selection} />
  );
}
