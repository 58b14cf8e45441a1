export { PointScreen as default } from '../../../../../../features/points/point-screen';
