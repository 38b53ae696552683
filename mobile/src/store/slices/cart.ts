import { limits, type Offer, type SoldItem, soldItem } from '@pargar/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountCleared } from '../actions';

export const cartState = z.object({
  /** Each at the price that the buyer last agreed to. */
  lines: z.array(soldItem),
  /** The order that went to the bank, until the buyer has seen how it ended. */
  pendingOrderId: z.string().nullable(),
});

const initialState: z.infer<typeof cartState> = { lines: [], pendingOrderId: null };

/** The line on the product's present terms. Its `qty` is zero if it cannot be bought. */
export function onTerms(line: SoldItem, offer: Offer | undefined): SoldItem {
  if (!offer || offer.boughtInOrderId) return { ...line, qty: 0 };
  return { ...line, qty: Math.min(line.qty, mostOf(offer)), unitPrice: offer.price, digital: offer.digital };
}

/** How many units one order may hold. */
export function mostOf({ digital, stock }: Pick<Offer, 'digital' | 'stock'>): number {
  return Math.min(stock ?? Infinity, digital ? 1 : limits.orderQty);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** A `qty` of zero removes the line. */
    lineSet(cart, { payload: line }: PayloadAction<SoldItem>) {
      const index = cart.lines.findIndex(({ productId }) => productId === line.productId);
      if (index >= 0) cart.lines[index] = line;
      else if (cart.lines.length < limits.orderLines) cart.lines.push(line);
      cart.lines = cart.lines.filter(({ qty }) => qty > 0);
    },
    orderPlaced: (_, { payload: orderId }: PayloadAction<string>) => ({ lines: [], pendingOrderId: orderId }),
    paymentBegun(cart, { payload: orderId }: PayloadAction<string>) {
      cart.pendingOrderId = orderId;
    },
    outcomeSeen(cart, { payload: orderId }: PayloadAction<string>) {
      if (cart.pendingOrderId === orderId) cart.pendingOrderId = null;
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { lineSet, orderPlaced, paymentBegun, outcomeSeen } = cartSlice.actions;
