export { PickupScreen as default } from '../../../../features/placements/pickup-screen';
