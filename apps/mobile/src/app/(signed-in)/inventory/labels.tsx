export { LabelsScreen as default } from '../../../features/inventory-files/labels-screen';
