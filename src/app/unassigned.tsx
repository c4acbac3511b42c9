export { UnassignedScreen as default } from '../phone/rooms/UnassignedScreen';
