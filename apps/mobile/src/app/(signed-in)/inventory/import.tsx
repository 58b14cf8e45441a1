export { ImportScreen as default } from '../../../features/inventory-files/import-screen';
