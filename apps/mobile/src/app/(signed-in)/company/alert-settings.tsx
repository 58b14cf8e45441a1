export { AlertSettingsPickerScreen as default } from '../../../features/alerts/alert-settings-picker-screen';
