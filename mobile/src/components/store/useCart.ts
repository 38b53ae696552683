import { accountRoutes, limits, type Offer, productRoutes, type SoldItem, totalOf } from '@pargar/contract';
import { useRead } from '../../hooks/useRead';
import { useAppDispatch, useAppSelector, useOnline } from '../../hooks/useStore';
import { lineSet, mostOf, onTerms } from '../../store/slices/cart';
import { describeFailure } from '../../strings/errors';
import { shellStrings } from '../../strings/shell';
import { cartStrings } from '../../strings/store';

export interface CheckedLine {
  line: SoldItem;
  most: number;
  /** What has changed since it was put in the cart. */
  change?: string;
}

interface CheckedCart {
  lines: CheckedLine[];
  total: number;
  /** Present while a line has a change. Nothing in the cart changes until the buyer calls it. */
  acceptChanges?: () => void;
  /** Why no order can be placed at all. */
  closedReason?: string;
}

function changeIn(line: SoldItem, offer: Offer | undefined): string | undefined {
  const words = cartStrings.changes;
  if (!offer) return words.gone;
  if (offer.boughtInOrderId) return words.bought;
  const { qty, unitPrice, digital } = onTerms(line, offer);
  if (qty === 0) return words.soldOut;
  const changes = [
    digital !== line.digital ? words.kind(digital) : qty < line.qty && words.fewer(qty),
    unitPrice !== line.unitPrice && words.price(unitPrice),
  ];
  return changes.filter(Boolean).join(' ') || undefined;
}

/** The cart, held against what the server offers now. */
export function useCart(): CheckedCart {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const lines = useAppSelector((state) => state.cart.lines);
  const id = lines.map((line) => line.productId);
  const offers = useRead(productRoutes.offers, { query: { id } }, { skip: id.length === 0 }).data?.offers;
  const config = useRead(accountRoutes.config, {}).data;

  const offerFor = (line: SoldItem): Offer | undefined =>
    offers?.find((offer) => offer.id === line.productId);
  const checked = lines.map((line) => {
    const offer = offerFor(line);
    return { line, most: offer ? mostOf(offer) : limits.orderQty, change: offers && changeIn(line, offer) };
  });
  const acceptChanges = (): void => lines.forEach((line) => dispatch(lineSet(onTerms(line, offerFor(line)))));

  return {
    lines: checked,
    total: totalOf(lines),
    acceptChanges: checked.some(({ change }) => change) ? acceptChanges : undefined,
    closedReason: !online
      ? shellStrings.needsNetwork
      : config?.payment === false
        ? describeFailure({ code: 'checkout_closed' })
        : undefined,
  };
}
