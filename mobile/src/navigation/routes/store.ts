export type StoreRoutes = {
  Product: { id: string };
  ProductForm: { id?: string } | undefined;
  TrustSeal: undefined;
  Checkout: undefined;
  /** `id` is the order's. */
  PaymentResult: { id: string };
  Orders: undefined;
  Order: { id: string };
  Sales: undefined;
  Refunds: undefined;
};
