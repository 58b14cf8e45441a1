export { SizingScreen as default } from '../../../../../../features/sizing/sizing-screen';
