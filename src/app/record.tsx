export { RecordScreen as default } from '../features/voice/RecordScreen';
