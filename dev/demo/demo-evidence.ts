/** The moisture maps, work logs and signatures of the demo jobs. */
import { calculateWetFloorArea, toWetAreaFields } from '@drying/domain/moisture-map';
import { getDefaultWording } from '@drying/domain/signatures';
import type { SignatureKind } from '@drying/domain/vocabulary';
import { drawDemoSignature } from './demo-signature';
import type { JobDescription, SignatureDescription, VisitLog } from './job-description';

export const DEMO_COMPANY_NAME = 'Acme Dry';

interface Evidence {
  /** In feet, in the order of the job's points. */
  positions: [x: number, y: number][];
  /** In feet, by room name. */
  wetAreas: Record<string, [x: number, y: number, length: number, width: number]>;
  /** In the order of the job's visits. */
  visitLogs: VisitLog[];
  signatures: SignatureDescription[];
}

function describeSignature(
  kind: SignatureKind,
  signer_name: string,
  signed_at: string,
): SignatureDescription {
  const wording = getDefaultWording(kind, DEMO_COMPANY_NAME);
  return { kind, signer_name, signed_at, wording, path: drawDemoSignature(signer_name) };
}

/** Also records the safety checks, at the time of the first visit. */
export function addEvidence(description: JobDescription, evidence: Evidence): JobDescription {
  const checkedAt = description.visits[0]?.visited_at;
  const hasTearOut = evidence.visitLogs.some(({ work_entries = [] }) =>
    work_entries.some(({ action }) => action === 'tear_out'),
  );
  return {
    ...description,
    job: {
      ...description.job,
      electrical_checked_at: checkedAt,
      asbestos_checked_at: hasTearOut ? checkedAt : null,
    },
    chambers: description.chambers.map((chamber) => ({
      ...chamber,
      rooms: chamber.rooms.map((room) => {
        const wetArea = evidence.wetAreas[room.name];
        if (!wetArea) return room;
        const [x, y, width, height] = wetArea;
        return {
          ...room,
          ...toWetAreaFields({ x, y, width, height }),
          wet_floor_ft2: calculateWetFloorArea({ width, height }),
        };
      }),
    })),
    moisture_points: description.moisture_points.map((point, index) => {
      const [x_ft, y_ft] = evidence.positions[index] ?? [];
      return { ...point, x_ft, y_ft };
    }),
    visits: description.visits.map((visit, index) => ({ ...visit, ...evidence.visitLogs[index] })),
    signatures: evidence.signatures,
  };
}

export const MAPLE_EVIDENCE: Evidence = {
  positions: [
    [8, 0],
    [14, 4],
    [12, 0],
    [9, 5],
    [3, 0],
    [4, 3],
    [11, 0],
    [0, 5],
    [0, 10],
    [13, 4],
    [5.5, 0],
    [16, 0],
    [7, 6],
    [15.5, 15],
  ],
  wetAreas: { Den: [4, 0, 10, 10], Laundry: [0, 0, 8, 6], 'Rec room': [0, 0, 16, 12.5] },
  visitLogs: [
    {
      minutes_on_site: 195,
      notes: 'Washer drain hose came off overnight. Water ran through the den into the basement.',
      work_entries: [
        { action: 'extraction', quantity: 348, unit: 'ft2', note: 'Carpet and slab' },
        {
          action: 'tear_out',
          chamber: 'Main floor',
          quantity: 100,
          unit: 'ft2',
          note: 'Carpet pad',
        },
        { action: 'antimicrobial', quantity: 348, unit: 'ft2' },
        {
          action: 'containment',
          chamber: 'Main floor',
          quantity: 21,
          unit: 'ft2',
          note: 'Zipper door',
        },
      ],
    },
    { minutes_on_site: 40 },
    {
      minutes_on_site: 50,
      notes: 'West and stair walls had stalled, so we opened them.',
      work_entries: [
        {
          action: 'tear_out',
          chamber: 'Basement',
          quantity: 18,
          unit: 'linear_ft',
          note: 'Drywall, 2 ft cut',
        },
      ],
    },
  ],
  signatures: [describeSignature('authorization', 'Pat Lindqvist', '2026-10-05T15:05:00-05:00')],
};

export const HARBOR_EVIDENCE: Evidence = {
  positions: [
    [11, 4],
    [9, 0],
    [18, 4],
    [15, 0],
    [14, 6.5],
    [0, 3],
    [2.5, 1.5],
    [0, 7],
    [6, 3],
  ],
  wetAreas: { Reception: [6, 0, 12, 10], 'Exam room': [0, 0, 8, 7.5] },
  visitLogs: [
    {
      minutes_on_site: 240,
      work_entries: [
        { action: 'extraction', quantity: 65, unit: 'gallons', note: 'Standing water' },
      ],
    },
  ],
  signatures: [describeSignature('authorization', 'Alex Moreau', '2026-10-02T13:05:00-05:00')],
};

export const CEDAR_EVIDENCE: Evidence = {
  positions: [
    [3, 0],
    [6, 0],
    [0, 3],
    [4, 3],
    [3, 0],
    [3, 4],
    [7, 0],
    [10, 2],
  ],
  wetAreas: { 'Utility room': [0, 0, 8, 6], Hallway: [0, 0, 11, 4] },
  visitLogs: [
    { minutes_on_site: 120, work_entries: [{ action: 'extraction', quantity: 92, unit: 'ft2' }] },
  ],
  signatures: [],
};

export const LAKEVIEW_EVIDENCE: Evidence = {
  positions: [
    [7, 2],
    [7, 6.5],
    [4, 0],
    [7, 0],
    [10, 0],
    [4, 4],
  ],
  wetAreas: { Bedroom: [2, 0, 10, 8] },
  visitLogs: [{ minutes_on_site: 90, notes: 'Roofer has tarped the flashing.' }],
  signatures: [describeSignature('authorization', 'Jordan Abara', '2026-10-04T14:05:00-05:00')],
};

export const DODGE_EVIDENCE: Evidence = {
  positions: [
    [4, 1.5],
    [5, 5],
    [6.5, 0],
    [8.5, 2],
  ],
  wetAreas: { Kitchen: [0, 0, 10, 8] },
  visitLogs: [
    {
      minutes_on_site: 135,
      work_entries: [
        { action: 'extraction', quantity: 80, unit: 'ft2', note: 'Hard floor' },
        { action: 'antimicrobial', quantity: 80, unit: 'ft2' },
      ],
    },
    { minutes_on_site: 30 },
    { minutes_on_site: 45, notes: 'Every point at its goal. Equipment collected.' },
  ],
  signatures: [
    describeSignature('authorization', 'Casey Whitfield', '2026-09-21T10:05:00-05:00'),
    describeSignature('completion', 'Casey Whitfield', '2026-09-23T15:10:00-05:00'),
  ],
};
