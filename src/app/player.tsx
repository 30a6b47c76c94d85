export { PlayerScreen as default } from '../features/session/PlayerScreen';
