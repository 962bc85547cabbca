import { CartoonDraft, type CartoonServices } from './CartoonDraft';

/** One draft a circle, shared by the editor and the Newsroom so that neither overwrites the other. */
export class CartoonDraftCache {
  private readonly drafts = new Map<string, CartoonDraft>();

  constructor(
    private readonly services: CartoonServices,
    private readonly userId: string,
  ) {}

  async loadDraft(circleId: string): Promise<CartoonDraft> {
    const loadedDraft = await CartoonDraft.load(this.services, this.userId, circleId);
    const draft = this.drafts.get(circleId) ?? loadedDraft;
    this.drafts.set(circleId, draft);
    return draft;
  }

  /** Removes a circle's draft from memory; `clearStoredData` deletes the stored one. */
  evictCircle(circleId: string): void {
    this.drafts.delete(circleId);
  }
}
