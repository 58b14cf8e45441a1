export { MoistureMapScreen as default } from '../../../../../../features/moisture-map/moisture-map-screen';
