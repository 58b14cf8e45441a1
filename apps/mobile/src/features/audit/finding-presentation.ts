import type { AuditFindingType, AuditRemedy } from '@drying/domain/audit/audit-types';
import Biohazard from 'lucide-react-native/icons/biohazard';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import PowerOff from 'lucide-react-native/icons/power-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Shield from 'lucide-react-native/icons/shield';
import Signature from 'lucide-react-native/icons/signature';
import Timer from 'lucide-react-native/icons/timer';
import type { IconSource } from '../../ui/icon';

export const FINDING_ICONS: Record<AuditFindingType, IconSource> = {
  missing_readings: CalendarX,
  no_points: MapPin,
  points_not_dry: Droplets,
  missing_dry_standard: Ruler,
  porous_material: Biohazard,
  equipment_off: PowerOff,
  running_after_dry: Timer,
  missing_outlet_reading: Gauge,
  low_depression: Gauge,
  surplus_equipment: Fan,
  missing_loss_date: Shield,
  missing_claim_number: Shield,
  open_placements: Clock,
  missing_photos: Camera,
  missing_signature: Signature,
  unsynced_work: CloudUpload,
};

export const REMEDY_LABELS: Record<AuditRemedy['type'], string> = {
  explain: 'Explain',
  take_readings: 'Measure',
  review_chamber: 'Review',
  review_point: 'Review',
  add_point: 'Add',
  add_dry_standard: 'Add',
  edit_claim: 'Add',
  pick_up: 'Set pickup',
  add_photo: 'Add',
  sign: 'Sign',
  sync: 'Upload',
  review_sync_issues: 'Review',
  review_photo_uploads: 'Review',
};

/** An explanation is part of a visit, so its path starts one for a job that has none. */
export function getRemedyPath(
  jobId: string,
  remedy: Exclude<AuditRemedy, { type: 'sync' }>,
): string {
  const jobPath = `/jobs/${jobId}`;
  switch (remedy.type) {
    case 'explain':
    case 'take_readings':
      return `${jobPath}/visit?chamberId=${remedy.chamberId}`;
    case 'review_chamber':
      return `${jobPath}/chambers/${remedy.chamberId}`;
    case 'review_point':
      return `${jobPath}/points/${remedy.pointId}`;
    case 'add_point':
      return `${jobPath}/points/new?chamberId=${remedy.chamberId}`;
    case 'add_dry_standard':
      return `${jobPath}/dry-standards`;
    case 'edit_claim':
      return `${jobPath}/claim`;
    case 'pick_up':
      return `${jobPath}/pick-up${remedy.chamberId ? `?chamberId=${remedy.chamberId}` : ''}`;
    case 'add_photo':
      return `${jobPath}/photos?roomId=${remedy.roomId}`;
    case 'review_photo_uploads':
      return `${jobPath}/photos`;
    case 'sign':
      return `${jobPath}/signatures/${remedy.kind}`;
    case 'review_sync_issues':
      return '/company/sync-issues';
  }
}
