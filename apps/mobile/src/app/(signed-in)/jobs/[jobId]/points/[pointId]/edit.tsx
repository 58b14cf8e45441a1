export { EditPointScreen as default } from '../../../../../../features/points/edit-point-screen';
