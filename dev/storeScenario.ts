import { z } from 'zod';

import { PURCHASE_SCENARIOS } from './fakes/createFakePurchaseGateway';

/** How the fake store responds. Set it with `EXPO_PUBLIC_STORE_SCENARIO=pending npm run dev`. */
export const STORE_SCENARIO = z
  .enum(PURCHASE_SCENARIOS)
  .default('notOwned')
  .parse(process.env.EXPO_PUBLIC_STORE_SCENARIO);
