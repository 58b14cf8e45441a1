import type { EquipmentType } from '@drying/domain/vocabulary';
import AirVent from 'lucide-react-native/icons/air-vent';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { IconSource } from '../../ui/icon';

export const EQUIPMENT_TYPE_ICONS: Record<EquipmentType, IconSource> = {
  dehumidifier: Droplets,
  air_mover: Fan,
  air_scrubber: AirVent,
  floor_drying_system: Layers,
  cavity_drying_system: BrickWall,
  heater: Heater,
  tag_sensor: Thermometer,
  moisture_sensor: Gauge,
  gateway: RadioTower,
  other: Package,
};
