export { NewRoomScreen as default } from '../../../../../features/rooms/new-room-screen';
