export { MoveEquipmentScreen as default } from '../../../../features/placements/move-equipment-screen';
