import { type AuditContext, createAuditContext } from './audit-context';
import type { Audit, AuditOptions, AuditRecords, CheckResult } from './audit-types';
import { checkOffTime, checkRunningAfterDry, checkSurplus } from './billing-checks';
import { checkDehumidifiers } from './dehumidifier-check';
import {
  checkClaimDetails,
  checkOpenPlacements,
  checkPhotos,
  checkSignatures,
  checkSync,
} from './documentation-checks';
import {
  checkDailyReadings,
  checkDryStandards,
  checkPointsDry,
  checkPorousMaterial,
} from './moisture-checks';

/** In display order. */
const CHECKS: ((context: AuditContext) => CheckResult)[] = [
  checkOpenPlacements,
  checkPointsDry,
  checkDailyReadings,
  checkDryStandards,
  checkPorousMaterial,
  checkDehumidifiers,
  checkOffTime,
  checkSurplus,
  checkRunningAfterDry,
  checkPhotos,
  checkClaimDetails,
  checkSignatures,
  checkSync,
];

/** Lists what an insurance adjuster would question in a job's log, and what is in order. */
export function auditJob(records: AuditRecords, options: AuditOptions): Audit {
  const context = createAuditContext(records, options);
  const results = CHECKS.map((check) => check(context));
  return {
    findings: results.flatMap(({ findings }) => findings),
    confirmations: results.flatMap(({ findings, confirmation }) =>
      findings.length === 0 && confirmation ? [confirmation] : [],
    ),
  };
}
