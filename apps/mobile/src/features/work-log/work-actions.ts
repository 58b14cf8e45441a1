import type { WorkAction } from '@drying/domain/vocabulary';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Fence from 'lucide-react-native/icons/fence';
import Gauge from 'lucide-react-native/icons/gauge';
import Hammer from 'lucide-react-native/icons/hammer';
import PowerOff from 'lucide-react-native/icons/power-off';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconSource } from '../../ui/icon';

export const WORK_ACTION_ICONS: Record<WorkAction, IconSource> = {
  extraction: Droplets,
  tear_out: Hammer,
  antimicrobial: SprayCan,
  containment: Fence,
  equipment_off: PowerOff,
  missed_day: CalendarX,
  extra_equipment: Fan,
  low_depression: Gauge,
  missing_outlet_reading: Gauge,
  other: Wrench,
};

/** Common notes, each one tap away. */
export const WORK_NOTE_SUGGESTIONS: Record<WorkAction, readonly string[]> = {
  extraction: ['Carpet and pad', 'Hard floor', 'Standing water'],
  tear_out: ['Drywall, 2 ft cut', 'Baseboard', 'Carpet pad', 'Insulation'],
  antimicrobial: ['Floor', 'Floor and lower walls', 'Exposed framing'],
  containment: ['Poly barrier', 'Zipper door'],
  equipment_off: ['Power outage', 'Breaker tripped', 'Occupant switched it off'],
  missed_day: ['No access to the property', 'Customer rescheduled', 'Severe weather'],
  extra_equipment: ['Closets and offsets', 'Wet wall cavities', 'No access for pickup'],
  low_depression: ['Unit had just started', 'Unit was defrosting', 'Unit replaced'],
  missing_outlet_reading: ['Outlet was ducted', 'Unit replaced', 'Reading was missed'],
  other: ['Moved contents', 'Cleaned equipment', 'Hauled debris'],
};
