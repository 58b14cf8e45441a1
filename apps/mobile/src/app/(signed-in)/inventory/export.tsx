export { InventoryExportScreen as default } from '../../../features/inventory-files/export-screen';
