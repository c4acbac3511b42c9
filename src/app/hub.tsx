export { HubConnectionScreen as default } from '../phone/hub/HubConnectionScreen';
