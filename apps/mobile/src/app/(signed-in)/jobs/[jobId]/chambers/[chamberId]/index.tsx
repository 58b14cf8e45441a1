export { ChamberScreen as default } from '../../../../../../features/chambers/chamber-screen';
