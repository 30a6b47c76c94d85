import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/createNativeServices';
import { createFakePurchaseGateway } from './fakes/createFakePurchaseGateway';
import { STORE_SCENARIO } from './storeScenario';

registerApp({
  ...createNativeServices(),
  purchaseGateway: createFakePurchaseGateway(STORE_SCENARIO),
});
