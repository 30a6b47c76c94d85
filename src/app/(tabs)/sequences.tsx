export { SequencesScreen as default } from '../../features/sequences/SequencesScreen';
