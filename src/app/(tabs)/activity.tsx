export { ActivityScreen as default } from '../../phone/activity/ActivityScreen';
