import { AppError } from '@inkfold/core/errors';
import { findProduct, type Product } from '@inkfold/core/plans/products';

export function requireProduct(storeProductId: string | null | undefined): Product {
  const product = storeProductId ? findProduct(storeProductId) : null;
  if (!product) throw new AppError('receiptInvalid', `Unknown productId ${storeProductId}`);
  return product;
}
