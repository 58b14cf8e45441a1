export { DryStandardsScreen as default } from '../../../../features/dry-standards/dry-standards-screen';
