export { AboutScreen as default } from '../phone/settings/AboutScreen';
