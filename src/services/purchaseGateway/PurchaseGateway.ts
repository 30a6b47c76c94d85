export interface Purchase {
  productId: string;
  purchaseToken: string;
  purchaseState: 'purchased' | 'pending';
}

/** The app's only contact with the platform store. */
export interface PurchaseGateway {
  getPrice(): Promise<string>;
  buy(): Promise<Purchase | null>;
  restore(): Promise<Purchase | null>;
}
