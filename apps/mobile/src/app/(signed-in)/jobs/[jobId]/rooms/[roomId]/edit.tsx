export { EditRoomScreen as default } from '../../../../../../features/rooms/edit-room-screen';
