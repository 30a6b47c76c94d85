export { PickNoteScreen as default } from '../features/voice/PickNoteScreen';
