export { BackingTracksScreen as default } from '../features/backing-track/BackingTracksScreen';
