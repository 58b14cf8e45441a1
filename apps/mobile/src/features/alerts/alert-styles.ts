import type { AlertType } from '@drying/domain/vocabulary';
import AirVent from 'lucide-react-native/icons/air-vent';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const ALERT_STYLES: Record<AlertType, { icon: IconSource; tone: Tone }> = {
  off: { icon: Power, tone: 'danger' },
  location: { icon: MapPin, tone: 'danger' },
  temp: { icon: Thermometer, tone: 'danger' },
  rh: { icon: Droplet, tone: 'danger' },
  gpp: { icon: Droplets, tone: 'danger' },
  filter: { icon: AirVent, tone: 'warning' },
  battery: { icon: BatteryLow, tone: 'warning' },
  overdue: { icon: CalendarClock, tone: 'warning' },
  started: { icon: Play, tone: 'primary' },
  completed: { icon: CircleCheck, tone: 'success' },
};
