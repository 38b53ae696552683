import { moderationRoutes, orderRoutes, productRoutes, refundRoutes, saleRoutes } from '@pargar/contract';
import { everyone, expectAccess, members, onlyModerator, onlyOwner, type Scene } from '../support/access';
import { buy, caliper, orderBody, paymentPath, placeOrder, publishProduct } from '../support/store';
import { expectSubmissionAccess } from '../support/submissionAccess';

// The team member is the seller, which shows that selling gives no right to the buyer's order.
const onSale = ({ team, moderator }: Scene) => publishProduct(team, moderator);
const unpaid = async (scene: Scene) => ({ params: await placeOrder(scene.owner, await onSale(scene)) });

async function payment(scene: Scene) {
  const path = await paymentPath(scene.owner, (await unpaid(scene)).params);
  return { params: { id: path.split('/').pop() } };
}

export const expectations = [
  ...expectSubmissionAccess(productRoutes, () => caliper),
  expectAccess(productRoutes.offers, everyone, async (scene) => ({
    query: { id: (await onSale(scene)).id },
  })),
  expectAccess(productRoutes.trustSeal, everyone, ({ server }) => {
    server.ctx.settings.trustSeal = { url: 'https://seal.invalid/', imageUrl: 'https://seal.invalid/logo' };
    return {};
  }),

  expectAccess(orderRoutes.list, members),
  expectAccess(orderRoutes.create, members, async (scene) => ({ body: orderBody(await onSale(scene)) })),
  expectAccess(orderRoutes.get, onlyOwner, unpaid),
  expectAccess(orderRoutes.pay, onlyOwner, unpaid),
  expectAccess(orderRoutes.cancel, onlyOwner, unpaid),
  expectAccess(orderRoutes.cancelParcel, { ...onlyOwner, team: 'account_suspended' }, async (scene) => {
    const { id } = await buy(scene.owner, await onSale(scene));
    await scene.moderator.call(moderationRoutes.suspend, {
      params: scene.team,
      body: { reason: 'کالای تقلبی' },
    });
    return { params: { id, sellerId: scene.team.id } };
  }),
  expectAccess(orderRoutes.confirmDelivery, onlyOwner, async (scene) => {
    const params = await buy(scene.owner, await onSale(scene));
    await scene.team.call(saleRoutes.ship, { params });
    return { params };
  }),
  expectAccess({ method: 'GET', path: '/payments/:id' }, everyone, payment),
  expectAccess({ method: 'GET', path: '/payments/:id/callback' }, everyone, payment),
  expectAccess({ method: 'POST', path: '/payments/:id/callback' }, everyone, payment),

  expectAccess(saleRoutes.list, members),
  ...[saleRoutes.ship, saleRoutes.cancel].map((route) =>
    expectAccess(route, onlyOwner, async ({ owner, moderator, team }) => ({
      params: await buy(team, await publishProduct(owner, moderator)),
    })),
  ),

  expectAccess(refundRoutes.queue, onlyModerator),
  expectAccess(refundRoutes.settle, onlyModerator, async (scene) => {
    const order = await buy(scene.owner, await onSale(scene));
    await scene.team.call(saleRoutes.cancel, { params: order });
    const refund = scene.server.db.selectFrom('refunds').select('id').where('orderId', '=', order.id);
    return { params: await refund.executeTakeFirstOrThrow(), body: { status: 'returned', note: '۱۲۳' } };
  }),
];
