import type { Services } from '@/services/Services';

import { loadSession, type Session } from './Session';

/**
 * One session for each sign-in, shared by the screens and the background task. Two sessions would
 * each hold the drafts in memory, and overwrite each other's saves.
 */
export class SessionCache {
  private entry: { userId: string; session: Promise<Session> } | null = null;

  constructor(private readonly services: Services) {
    services.auth.watchUserId((userId) => {
      if (userId !== this.entry?.userId) this.entry = null;
    });
  }

  async getSession(userId: string): Promise<Session> {
    if (this.entry?.userId !== userId) {
      this.entry = { userId, session: loadSession(this.services, userId) };
    }
    const { entry } = this;
    try {
      return await entry.session;
    } catch (error) {
      if (this.entry === entry) this.entry = null;
      throw error;
    }
  }
}
