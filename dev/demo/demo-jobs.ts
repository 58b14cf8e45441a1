/** One synthetic job for each state of the Jobs list, as of `DEMO_NOW`. */
import {
  addEvidence,
  CEDAR_EVIDENCE,
  DODGE_EVIDENCE,
  HARBOR_EVIDENCE,
  LAKEVIEW_EVIDENCE,
  MAPLE_EVIDENCE,
} from './demo-evidence';
import { listSerials } from './demo-inventory';
import { getJobAsOf, type JobDescription } from './job-description';
import { REFERENCE_JOB } from './reference-job';
import { describeSingleChamberJob } from './single-chamber-job';

// After the visit of day 3, and before the units on the dry main floor are picked up.
const referenceJobToday = getJobAsOf(REFERENCE_JOB, '2026-10-07T09:40:00-05:00');
const MAPLE_SETUP_TIME = '2026-10-05T15:00:00-05:00';

/** The reference job on day 3, with claim details and two simulated sensors. */
const maple: JobDescription = {
  ...referenceJobToday,
  job: {
    ...referenceJobToday.job,
    lat: 41.2851,
    lng: -95.9346,
    location_precision: 'gps',
    customer_name: 'Pat Lindqvist',
    customer_phone: '(402) 555-0142',
    carrier: 'Prairie Mutual',
    claim_number: 'PM-4471902',
    adjuster_name: 'Renee Okafor',
    loss_date: '2026-10-04',
    loss_source: 'Washer drain hose',
    electrical_checked_at: MAPLE_SETUP_TIME,
  },
  placements: [
    ...referenceJobToday.placements,
    { serial: 'TG-5520', chamber: 'Basement', placed_at: MAPLE_SETUP_TIME, point: 'affected' },
    { serial: 'MS-0416', chamber: 'Basement', placed_at: MAPLE_SETUP_TIME, point_number: 11 },
  ],
};

/** Overdue, with humid air since its dehumidifier went off. */
const harbor = describeSingleChamberJob({
  job: {
    name: 'Harbor Dental sprinkler',
    address: '88 Harbor Road, Suite 2, Omaha, NE 68102',
    lat: 41.2587,
    lng: -95.9242,
    location_precision: 'gps',
    loss_class: 3,
    category: 2,
    start_date: '2026-10-02',
    target_date: '2026-10-06',
    customer_name: 'Harbor Dental',
    carrier: 'Great Plains Casualty',
    claim_number: 'GP-220815',
    loss_source: 'Sprinkler head',
  },
  chamber: {
    name: 'Front office',
    rooms: [
      { name: 'Reception', length_ft: 18, width_ft: 12, height_ft: 9 },
      { name: 'Exam room', length_ft: 12, width_ft: 10, height_ft: 9 },
    ],
  },
  serials: ['DH-2218', 'GW-10442', 'AS-301', ...listSerials('AM', 110, 6)],
  visits: [
    ['2026-10-02T13:00:00-05:00', [74, 81], [95, 30]],
    ['2026-10-03T11:15:00-05:00', [81, 55], [100, 22]],
    ['2026-10-04T11:40:00-05:00', [84, 43], [102, 18]],
    ['2026-10-05T10:30:00-05:00', [85, 37], [103, 16]],
    ['2026-10-06T15:30:00-05:00', [77, 56.5], [77, 56]],
  ],
  points: [
    ['Reception', 'Ceiling', 'Drywall', [72, 44, 25, 16, 12]],
    ['Reception', 'North wall', 'Drywall', [58, 33, 19, 12]],
    ['Reception', 'Desk wall', 'Drywall', [81, 62, 43, 30, 24]],
    ['Reception', 'Baseboard', 'Wood trim', [29, 21, 15, 12]],
    ['Reception', 'Slab', 'Concrete', [340, 281, 232, 199, 181]],
    ['Exam room', 'Sink wall', 'Drywall', [77, 55, 38, 27, 21]],
    ['Exam room', 'Cabinet base', 'Plywood', [41, 33, 27, 22, 19]],
    ['Exam room', 'Door casing', 'Wood trim', [24, 17, 12]],
    ['Exam room', 'Ceiling', 'Drywall', [49, 27, 16, 11]],
  ],
});

/** Two points have stalled. */
const cedar = describeSingleChamberJob({
  job: {
    name: 'Cedar Court water heater',
    address: '19 Cedar Court, Omaha, NE 68114',
    lat: 41.2654,
    lng: -96.0517,
    location_precision: 'gps',
    loss_class: 2,
    category: 1,
    start_date: '2026-10-05',
    target_date: '2026-10-09',
    customer_name: 'Morgan Tran',
    loss_source: 'Water heater',
  },
  chamber: {
    name: 'Lower level',
    rooms: [
      { name: 'Utility room', length_ft: 10, width_ft: 8, height_ft: 8 },
      { name: 'Hallway', length_ft: 16, width_ft: 4, height_ft: 8 },
    ],
  },
  serials: ['DH-1188', ...listSerials('AM', 116, 4)],
  visits: [
    ['2026-10-05T11:00:00-05:00', [72, 71], [94, 26]],
    ['2026-10-06T11:20:00-05:00', [80, 38], [99, 15]],
  ],
  points: [
    ['Utility room', 'Heater wall', 'Drywall', [84, 83]],
    ['Utility room', 'Sill plate', 'Framing', [37, 36.5]],
    ['Utility room', 'West wall', 'Drywall', [46, 28]],
    ['Utility room', 'Slab', 'Concrete', [301, 236]],
    ['Hallway', 'North wall', 'Drywall', [39, 22]],
    ['Hallway', 'South wall', 'Drywall', [21, 12]],
    ['Hallway', 'Baseboard', 'Wood trim', [27, 19]],
    ['Hallway', 'Stair stringer', 'Framing', [25, 19]],
  ],
});

/** Ready for pickup. */
const lakeview = describeSingleChamberJob({
  job: {
    name: 'Lakeview roof leak',
    address: '7305 Lakeview Drive, Ralston, NE 68127',
    lat: 41.2019,
    lng: -96.0271,
    location_precision: 'gps',
    loss_class: 1,
    category: 1,
    start_date: '2026-10-04',
    target_date: '2026-10-08',
    customer_name: 'Jordan Abara',
    loss_source: 'Roof flashing',
  },
  chamber: {
    name: 'Upstairs',
    rooms: [{ name: 'Bedroom', length_ft: 14, width_ft: 13, height_ft: 8 }],
  },
  serials: ['DH-1189', ...listSerials('AM', 120, 3)],
  visits: [
    ['2026-10-04T14:00:00-05:00', [73, 62], [94, 22]],
    ['2026-10-05T13:10:00-05:00', [82, 34], [101, 13]],
    ['2026-10-06T13:45:00-05:00', [84, 23], [102, 10]],
  ],
  points: [
    ['Bedroom', 'Ceiling at window', 'Drywall', [54, 24, 12]],
    ['Bedroom', 'Ceiling center', 'Drywall', [31, 16, 10]],
    ['Bedroom', 'Window wall', 'Drywall', [43, 21, 11]],
    ['Bedroom', 'Window casing', 'Wood trim', [23, 15, 11]],
    ['Bedroom', 'Top plate', 'Framing', [26, 18, 13]],
    ['Bedroom', 'Subfloor', 'Plywood', [22, 17, 14]],
  ],
});

/** Just set up: no visit and no equipment yet. */
const birchwood = describeSingleChamberJob({
  job: {
    name: 'Birchwood sump failure',
    address: '2604 Birchwood Avenue, Bellevue, NE 68005',
    lat: 41.1497,
    lng: -95.9118,
    location_precision: 'postal_code',
    loss_class: 2,
    category: 3,
    start_date: '2026-10-07',
    target_date: '2026-10-11',
  },
  chamber: { name: 'Basement', rooms: [] },
  serials: [],
  visits: [],
  points: [],
});

/** Closed two weeks ago, with no audit finding. */
const dodge = describeSingleChamberJob({
  job: {
    name: 'Dodge Street dishwasher',
    address: '5120 Dodge Street, Omaha, NE 68132',
    lat: 41.2598,
    lng: -95.9921,
    location_precision: 'gps',
    loss_class: 1,
    category: 2,
    start_date: '2026-09-21',
    target_date: '2026-09-24',
    completed_at: '2026-09-23T16:00:00-05:00',
    customer_name: 'Casey Whitfield',
    carrier: 'Prairie Mutual',
    claim_number: 'PM-4468113',
    loss_date: '2026-09-20',
    loss_source: 'Dishwasher supply line',
  },
  chamber: {
    name: 'Kitchen',
    rooms: [{ name: 'Kitchen', length_ft: 13, width_ft: 11, height_ft: 8 }],
  },
  serials: ['DH-1190', ...listSerials('AM', 123, 3)],
  visits: [
    ['2026-09-21T10:00:00-05:00', [75, 66], [96, 23]],
    ['2026-09-22T10:20:00-05:00', [83, 38], [101, 15]],
    ['2026-09-23T14:30:00-05:00', [85, 25], [103, 10]],
  ],
  points: [
    ['Kitchen', 'Cabinet base', 'Plywood', [36, 22, 14]],
    ['Kitchen', 'Subfloor', 'Plywood', [29, 20, 14]],
    ['Kitchen', 'Sink wall', 'Drywall', [47, 23, 12]],
    ['Kitchen', 'Toe kick', 'Wood trim', [28, 17, 11]],
  ],
});

export const DEMO_JOBS = {
  dodge: addEvidence(dodge, DODGE_EVIDENCE),
  harbor: addEvidence(harbor, HARBOR_EVIDENCE),
  lakeview: addEvidence(lakeview, LAKEVIEW_EVIDENCE),
  cedar: addEvidence(cedar, CEDAR_EVIDENCE),
  maple: addEvidence(maple, MAPLE_EVIDENCE),
  birchwood,
};
export type DemoJobName = keyof typeof DEMO_JOBS;
