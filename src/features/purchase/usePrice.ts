import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../state/services';

type PriceState = { status: 'loading' | 'failed' } | { status: 'loaded'; price: string };

/** Asks the store for the price of Plus on mount. */
export function usePrice(): [priceState: PriceState, retryPrice: () => void] {
  const { purchaseGateway } = useServices();
  const [priceState, setPriceState] = useState<PriceState>({ status: 'loading' });

  const loadPrice = useCallback(() => {
    purchaseGateway.getPrice().then(
      (price) => setPriceState({ status: 'loaded', price }),
      (error: unknown) => {
        console.warn('Loading the price failed', error);
        setPriceState({ status: 'failed' });
      },
    );
  }, [purchaseGateway]);

  useEffect(loadPrice, [loadPrice]);

  function retryPrice(): void {
    setPriceState({ status: 'loading' });
    loadPrice();
  }

  return [priceState, retryPrice];
}
