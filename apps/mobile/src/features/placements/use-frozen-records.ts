import type { JobRecords } from '@drying/protocol/tables';
import { useState } from 'react';

export interface FrozenRecords {
  records: JobRecords;
  /** Runs `save`. Unless it fails, `records` keeps its present value from then on. */
  freezeAndSave(save: () => Promise<void>): Promise<void>;
}

/** For a screen that saves its own subject away, and would show its empty state while it closes. */
export function useFrozenRecords(currentRecords: JobRecords): FrozenRecords {
  const [frozenRecords, setFrozenRecords] = useState<JobRecords | null>(null);

  async function freezeAndSave(save: () => Promise<void>): Promise<void> {
    setFrozenRecords(currentRecords);
    try {
      await save();
    } catch (error) {
      setFrozenRecords(null);
      throw error;
    }
  }

  return { records: frozenRecords ?? currentRecords, freezeAndSave };
}
