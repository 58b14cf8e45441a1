/** Deterministic ids, so that two phones that create the same row offline agree on it. */
import { v5 as createUuidV5 } from 'uuid';
import type { AlertType } from './vocabulary';

export function normalizeSerial(serial: string): string {
  return serial.trim().toUpperCase();
}

export function createEquipmentId(companyId: string, serial: string): string {
  return createUuidV5(normalizeSerial(serial), companyId);
}

export function createAlertRuleId(jobId: string, type: AlertType): string {
  return createUuidV5(type, jobId);
}
