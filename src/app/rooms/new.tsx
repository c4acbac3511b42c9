export { NewRoomScreen as default } from '../../phone/rooms/RoomEditorScreen';
