export { PlacementScreen as default } from '../../../../../features/placements/placement-screen';
