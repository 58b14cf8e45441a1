import type { InsertValues } from '@drying/protocol/tables';
import type { JobDescription } from './job-description';
import referenceJob from './reference-job.json';

/** All four days, closed. The casts narrow JSON's strings to the enumerations that they hold. */
export const REFERENCE_JOB = referenceJob as JobDescription;
export const REFERENCE_EQUIPMENT = referenceJob.equipment as InsertValues<'equipment'>[];
