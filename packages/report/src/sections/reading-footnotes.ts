import { groupBy } from '@drying/domain/collections';
import type { ComponentChildren, VNode } from 'preact';
import { Footnotes } from '../document/footnotes';
import type { DryingLog } from '../drying-log';
import type { AirReading } from '../log/air-series';
import type { MoistureReading } from '../log/moisture-grid';
import { describeCorrections, describeSource, addFinalPeriod } from '../log/reading-notes';

type Reading = AirReading | MoistureReading;

/** The footnotes of a table of readings. Its most common source is stated once, unmarked. */
export class ReadingFootnotes extends Footnotes {
  private readonly sources: Map<Reading, string>;
  private readonly commonSource: string | undefined;
  private readonly hasOtherSources: boolean;

  constructor(
    private readonly log: DryingLog,
    readings: readonly Reading[],
  ) {
    super();
    this.sources = new Map(readings.map((reading) => [reading, describeSource(log, reading)]));
    const groups = [...groupBy([...this.sources.values()], (source) => source).values()];
    this.commonSource = groups.sort((left, right) => right.length - left.length)[0]?.[0];
    this.hasOtherSources = groups.length > 1;
  }

  addReadingNotes(reading: Reading): VNode | null {
    const source = this.sources.get(reading) ?? '';
    return this.addNotes(
      source === this.commonSource ? null : addFinalPeriod(source),
      describeCorrections(this.log, reading),
    );
  }

  listSourceAndNotes(): ComponentChildren[] {
    const lead = this.hasOtherSources ? 'Source unless marked' : 'Source';
    return [
      this.commonSource && addFinalPeriod(`${lead}: ${this.commonSource}`),
      ...this.listNotes(),
    ];
  }
}
