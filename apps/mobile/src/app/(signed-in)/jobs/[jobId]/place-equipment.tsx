export { PlaceEquipmentScreen as default } from '../../../../features/placements/place-equipment-screen';
