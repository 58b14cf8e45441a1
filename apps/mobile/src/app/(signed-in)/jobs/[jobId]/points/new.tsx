export { NewPointScreen as default } from '../../../../../features/points/new-point-screen';
