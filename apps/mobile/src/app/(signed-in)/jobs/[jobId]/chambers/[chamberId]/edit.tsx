export { EditChamberScreen as default } from '../../../../../../features/chambers/edit-chamber-screen';
