export { SettingsScreen as default } from '../../phone/settings/SettingsScreen';
