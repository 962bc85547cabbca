import type { Circle } from '@inkfold/core/documents/circle';
import type { Purchase } from '@inkfold/core/documents/purchase';
import {
  findSubscription,
  getInitialProduct,
  getPlanOffer,
} from '@inkfold/core/plans/getPlanOffer';
import type { Product } from '@inkfold/core/plans/products';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { PurchaseStatus } from '@/state/plans/PurchaseFlow';

import { useAction } from '../data/useAction';
import { useAsyncData } from '../data/useAsyncData';

/** The selected product, what the user can do about it, and how their last attempt ended. */
export function usePlanPurchase(circle: Circle, purchases: Purchase[]) {
  const { billing } = useServices();
  const session = useSession();
  const products = useAsyncData(['products'], () => billing.getProducts());
  const [chosenProduct, setChosenProduct] = useState<Product | null>(null);
  const [attemptStatus, setAttemptStatus] = useState<PurchaseStatus | null>(null);

  const context = { circle, purchases, store: billing.store };
  const product = chosenProduct ?? getInitialProduct(context);
  const offer = getPlanOffer(context, product);
  const isForSale = offer.kind === 'buy' || offer.kind === 'change';
  const approval = useAsyncData(['isAwaitingApproval', circle.id, offer.kind, attemptStatus], () =>
    session.purchases.isAwaitingApproval(circle.id),
  );

  const purchase = useAction(async () => {
    setChosenProduct(product);
    setAttemptStatus(null);
    const replacedPurchase = offer.kind === 'change' ? offer.purchase : null;
    setAttemptStatus(
      await session.purchases.buyProduct({ product, circleId: circle.id, replacedPurchase }),
    );
  });

  /** The store reports no declined request, so the buyer says so. */
  const discardRequest = useAction(async () => {
    await session.purchases.discardOrders(circle.id);
    setAttemptStatus(null);
    approval.retry();
  });

  function selectProduct(selectedProduct: Product) {
    if (purchase.isPending) return;
    purchase.clearError();
    setAttemptStatus(null);
    setChosenProduct(selectedProduct);
  }

  /** A pending or unconfirmed purchase completes in the background. */
  function getStatus(): PurchaseStatus | null {
    if (offer.kind === 'pending' || (isForSale && approval.data)) return 'pending';
    const isAwaited = attemptStatus === 'pending' || attemptStatus === 'unconfirmed';
    const isGranted = offer.kind === 'current' || circle.planTier === 'special';
    return isAwaited && isGranted ? 'purchased' : attemptStatus;
  }

  const status = getStatus();
  return {
    products,
    product,
    selectProduct,
    offer,
    purchase,
    status,
    canBuy: isForSale && status !== 'pending',
    discardRequest: isForSale && approval.data ? discardRequest : null,
    subscription: circle.isSpecialEdition ? undefined : findSubscription(context),
  };
}

/** Completes interrupted purchases for as long as the user is signed in. */
export function usePurchaseRecovery(): void {
  const { purchases } = useSession();
  useEffect(() => purchases.start(), [purchases]);
}
