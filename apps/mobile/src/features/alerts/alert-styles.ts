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

interface AlertStyle {
  icon: IconSource;
  tone: Tone;
  /** Drying suffers while the alert lasts. */
  isUrgent: boolean;
}

export const ALERT_STYLES: Record<AlertType, AlertStyle> = {
  off: { icon: Power, tone: 'danger', isUrgent: true },
  location: { icon: MapPin, tone: 'danger', isUrgent: true },
  temp: { icon: Thermometer, tone: 'danger', isUrgent: true },
  rh: { icon: Droplet, tone: 'danger', isUrgent: true },
  gpp: { icon: Droplets, tone: 'danger', isUrgent: true },
  filter: { icon: AirVent, tone: 'warning', isUrgent: false },
  battery: { icon: BatteryLow, tone: 'warning', isUrgent: false },
  overdue: { icon: CalendarClock, tone: 'warning', isUrgent: false },
  started: { icon: Play, tone: 'primary', isUrgent: false },
  completed: { icon: CircleCheck, tone: 'success', isUrgent: false },
};
