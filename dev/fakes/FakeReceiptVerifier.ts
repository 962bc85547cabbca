import type { ReceiptVerifier } from '../../functions/src/services/ReceiptVerifier';

export class FakeReceiptVerifier implements ReceiptVerifier {
  async verifyReceipt(_store: 'apple' | 'google', token: string): Promise<unknown> {
    return JSON.parse(token);
  }
}
