export { RoomsScreen as default } from '../../phone/rooms/RoomsScreen';
