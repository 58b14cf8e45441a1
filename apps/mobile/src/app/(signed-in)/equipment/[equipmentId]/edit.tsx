export { EditUnitScreen as default } from '../../../../features/inventory/edit-unit-screen';
