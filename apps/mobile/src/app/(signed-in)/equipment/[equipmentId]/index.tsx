export { UnitScreen as default } from '../../../../features/inventory/unit-screen';
