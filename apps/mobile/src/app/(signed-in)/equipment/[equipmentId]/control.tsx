export { EquipmentControlScreen as default } from '../../../../features/equipment-control/equipment-control-screen';
