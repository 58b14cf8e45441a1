/** Checks that the claim's paperwork is complete and has reached the server. */
import { indexById } from '../collections';
import { formatCount, formatShortDate, formatTime } from '../formatting';
import { getOpenPlacements } from '../placements';
import { getLatest } from '../time';
import { SIGNATURE_KINDS, type SignatureKind } from '../vocabulary';
import { type AuditContext, formatShortList } from './audit-context';
import type { AuditFinding, AuditStatement, CheckResult } from './audit-types';

const MISSING_SIGNATURE_STATEMENTS: Record<SignatureKind, AuditStatement> = {
  authorization: { title: 'No work authorization', detail: 'Due before work starts' },
  completion: { title: 'No completion signature', detail: 'Due when drying is done' },
};

export function checkOpenPlacements(context: AuditContext): CheckResult {
  const { records, formatDay, resolveDate } = context;
  const unitCount = getOpenPlacements(records).length;
  if (unitCount === 0) return { findings: [], confirmation: null };
  const visitedAt = getLatest(
    records.visits.filter(({ remote }) => !remote).map(({ visited_at }) => visited_at),
  );
  const finding: AuditFinding = {
    type: 'open_placements',
    title: `${formatCount(unitCount, 'unit')} still on site`,
    detail:
      visitedAt === null
        ? 'No visit yet'
        : `Last visit was ${formatDay(resolveDate(visitedAt))} ${formatTime(visitedAt, records.job.time_zone)}`,
    remedy: { type: 'pick_up', chamberId: null },
  };
  return { findings: [finding], confirmation: null };
}

export function checkClaimDetails({ records: { job } }: AuditContext): CheckResult {
  const findings: AuditFinding[] = [];
  if (job.loss_date === null) {
    findings.push({
      type: 'missing_loss_date',
      title: 'No date of loss',
      detail: 'Carriers ask for it',
      remedy: { type: 'edit_claim' },
    });
  }
  if (job.carrier !== '' && job.claim_number === '') {
    findings.push({
      type: 'missing_claim_number',
      title: 'No claim number',
      detail: `Insured by ${job.carrier}`,
      remedy: { type: 'edit_claim' },
    });
  }
  const details = [job.loss_date && `Loss on ${formatShortDate(job.loss_date)}`, job.claim_number];
  return {
    findings,
    confirmation: { title: 'Claim details entered', detail: details.filter(Boolean).join(' · ') },
  };
}

/** A photo of a moisture point counts for the point's room. */
export function checkPhotos({ records }: AuditContext): CheckResult {
  const pointsById = indexById(records.moisture_points);
  const photographedRoomIds = new Set(
    records.photos.map(
      (photo) => photo.room_id ?? pointsById.get(photo.moisture_point_id ?? '')?.room_id,
    ),
  );
  const rooms = records.rooms.filter(({ id }) => !photographedRoomIds.has(id));
  const [firstRoom] = rooms;
  const detail = formatCount(records.photos.length, 'photo');
  return {
    findings: firstRoom
      ? [
          {
            type: 'missing_photos',
            title: `${formatCount(rooms.length, 'room')} without photos`,
            detail: formatShortList(rooms.map(({ name }) => name)),
            remedy: { type: 'add_photo', roomId: firstRoom.id },
          },
        ]
      : [],
    confirmation: records.rooms.length > 0 ? { title: 'Photos of every room', detail } : null,
  };
}

export function checkSignatures({ records }: AuditContext): CheckResult {
  const missingKinds = SIGNATURE_KINDS.filter(
    (kind) => !records.signatures.some((signature) => signature.kind === kind),
  );
  return {
    findings: missingKinds.map((kind) => ({
      type: 'missing_signature',
      ...MISSING_SIGNATURE_STATEMENTS[kind],
      remedy: { type: 'sign', kind },
    })),
    confirmation: { title: 'Signed by the customer', detail: 'Authorization and completion' },
  };
}

export function checkSync(context: AuditContext): CheckResult {
  const findings: AuditFinding[] = [];
  const photoCount = context.records.photos.filter((photo) => photo.uploaded_at === null).length;
  if (context.hasRejectedChanges) {
    findings.push({
      type: 'unsynced_work',
      title: 'Changes the server refused',
      detail: 'They are not in the log',
      remedy: { type: 'review_sync_issues' },
    });
  }
  if (context.hasPendingChanges) {
    findings.push({
      type: 'unsynced_work',
      title: 'Work not uploaded yet',
      detail: 'It is only on this phone',
      remedy: { type: 'sync' },
    });
  }
  if (photoCount > 0) {
    findings.push({
      type: 'unsynced_work',
      title: `${formatCount(photoCount, 'photo')} not uploaded yet`,
      detail: 'Only on the phone that took them',
      remedy: { type: 'review_photo_uploads' },
    });
  }
  return {
    findings,
    confirmation: { title: 'Everything uploaded', detail: 'Nothing is waiting on this phone' },
  };
}
