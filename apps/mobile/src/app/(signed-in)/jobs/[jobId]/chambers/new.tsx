export { NewChamberScreen as default } from '../../../../../features/chambers/new-chamber-screen';
