export { CustomScreen as default } from '../../features/custom/CustomScreen';
