import { CheckoutScreen } from '../../screens/store/CheckoutScreen';
import { OrderScreen } from '../../screens/store/OrderScreen';
import { OrdersScreen } from '../../screens/store/OrdersScreen';
import { PaymentResultScreen } from '../../screens/store/PaymentResultScreen';
import { ProductScreen } from '../../screens/store/ProductScreen';
import { ProductFormScreen } from '../../screens/store/ProductFormScreen';
import { RefundsScreen } from '../../screens/store/RefundsScreen';
import { SalesScreen } from '../../screens/store/SalesScreen';
import { TrustSealScreen } from '../../screens/store/TrustSealScreen';
import type { StoreRoutes } from '../routes/store';
import type { Screens } from './types';

export const storeScreens: Screens<StoreRoutes> = {
  Product: { component: ProductScreen, link: 'products/:id' },
  ProductForm: { component: ProductFormScreen },
  TrustSeal: { component: TrustSealScreen },
  Checkout: { component: CheckoutScreen },
  PaymentResult: { component: PaymentResultScreen, link: 'orders/:id/result' },
  Orders: { component: OrdersScreen, link: 'orders' },
  Order: { component: OrderScreen, link: 'orders/:id' },
  Sales: { component: SalesScreen, link: 'sales' },
  Refunds: { component: RefundsScreen, link: 'moderation/refunds' },
};
