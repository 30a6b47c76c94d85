export { HeadphoneTestScreen as default } from '../features/session/HeadphoneTestScreen';
