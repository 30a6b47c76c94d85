export { buildHarness as default } from './buildHarness';
