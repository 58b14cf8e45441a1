export { DryingSettingsScreen as default } from '../../../features/company/drying-settings-screen';
