export { NewUnitsScreen as default } from '../../../features/inventory/new-units-screen';
