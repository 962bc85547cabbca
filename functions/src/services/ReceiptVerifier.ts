export interface ReceiptVerifier {
  verifyReceipt(store: 'apple' | 'google', token: string): Promise<unknown>;
}
