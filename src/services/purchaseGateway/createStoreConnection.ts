import {
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  type ExpoPurchaseError,
  type Purchase as StorePurchase,
} from 'expo-iap';
import pTimeout from 'p-timeout';

import { STORE_TIMEOUT_MS } from './PurchaseGateway';

interface StoreListeners {
  onPurchaseUpdated: (storePurchase: StorePurchase) => void;
  onPurchaseError: (error: ExpoPurchaseError) => void;
}

export interface StoreConnection {
  /**
   * Connects if necessary and runs `operation`, both within `STORE_TIMEOUT_MS`. A timeout does not
   * cancel `operation`, so it must not show a sheet.
   */
  runOperation<Result>(name: string, operation: () => Promise<Result>): Promise<Result>;
}

/** Connects on first use and stays connected, so that a late purchase still reaches `listeners`. */
export function createStoreConnection(listeners: StoreListeners): StoreConnection {
  let hasListeners = false;
  let connection: Promise<void> | null = null;

  async function openConnection(): Promise<void> {
    // Connecting delivers unfinished purchases, so the listeners are registered first.
    if (!hasListeners) {
      purchaseUpdatedListener(listeners.onPurchaseUpdated);
      purchaseErrorListener(listeners.onPurchaseError);
      hasListeners = true;
    }
    if (!(await initConnection())) throw new Error('initConnection returned false');
  }

  return {
    async runOperation(name, operation) {
      connection ??= openConnection();
      try {
        return await pTimeout(connection.then(operation), {
          milliseconds: STORE_TIMEOUT_MS,
          message: `${name} timed out after ${STORE_TIMEOUT_MS} ms`,
        });
      } catch (error) {
        // The billing service may have disconnected, so the next operation reconnects.
        connection = null;
        throw error;
      }
    },
  };
}
