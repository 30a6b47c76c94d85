export { UpgradeScreen as default } from '../features/purchase/UpgradeScreen';
