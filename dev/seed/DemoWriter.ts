import { randomUUID } from 'node:crypto';

import {
  requestSignInCodeContract,
  updateDisplayNameContract,
  verifySignInCodeContract,
} from '@inkfold/core/contracts/auth';
import { getInviteContract, joinCircleContract } from '@inkfold/core/contracts/invites';
import { uploadPhotoContract } from '@inkfold/core/contracts/media';
import type { Circle } from '@inkfold/core/documents/circle';
import { EMPTY_POST_CONTENT, postContentSchema } from '@inkfold/core/documents/post';
import { TERMS_VERSION } from '@inkfold/core/legal/legalTexts';
import { idSchema } from '@inkfold/core/primitives';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { getEmailHash } from '../../functions/src/auth/emailIndex';
import { requireDocument } from '../../functions/src/database/documents';
import { publishIssueTask } from '../../functions/src/publication/publishIssue';
import type { LocalBackend } from '../LocalBackend';
import type { DemoPost } from './DemoPaper';
import { renderScene, type SceneName } from './scenes/renderScene';

/** Returns `ruth@example.com` for `Grandma Ruth`. */
export function getDemoEmail(name: string): string {
  return `${name.split(' ').pop()}@example.com`.toLowerCase();
}

/** Acts as the demo users: through the callables, and by writing the documents that their phones would. */
export class DemoWriter {
  constructor(readonly backend: LocalBackend) {}

  /** Signs the person up on first use. */
  async getUserId(name: string): Promise<string> {
    const { services } = this.backend;
    const email = getDemoEmail(name);
    const index = await services.firestore.doc(`emails/${getEmailHash(services, email)}`).get();
    if (index.exists) return idSchema.parse(index.get('userId'));

    await this.backend.call(requestSignInCodeContract, null, { email, language: 'en' });
    const code = /\b\d{3} ?\d{3}\b/.exec(services.mailer.sentMails.at(-1)?.text ?? '')?.[0] ?? '';
    await this.backend.call(verifySignInCodeContract, null, {
      email,
      code,
      language: 'en',
      timeZone: 'Europe/Berlin',
      termsVersion: TERMS_VERSION,
    });
    const userId = await this.getUserId(name);
    await this.backend.call(updateDisplayNameContract, userId, { displayName: name });
    return userId;
  }

  getCircle(circleId: string): Promise<Circle> {
    return requireDocument(this.backend.services.db.circles.doc(circleId));
  }

  async addMembers(circleId: string, editorId: string, names: string[]): Promise<void> {
    const { code } = await this.backend.call(getInviteContract, editorId, { circleId });
    for (const name of names)
      await this.backend.call(joinCircleContract, await this.getUserId(name), { code });
  }

  async uploadScene(
    circleId: string,
    userId: string,
    postId: string | null,
    scene: SceneName,
  ): Promise<string> {
    return this.uploadPhoto(circleId, userId, postId, await renderScene(scene));
  }

  /** Returns the photo's key. */
  async uploadPhoto(
    circleId: string,
    userId: string,
    postId: string | null,
    bytes: Buffer,
  ): Promise<string> {
    const base64 = bytes.toString('base64');
    return (
      await this.backend.call(uploadPhotoContract, userId, {
        circleId,
        postId,
        key: randomUUID(),
        base64,
      })
    ).key;
  }

  async writeDocument(path: string, fields: object): Promise<void> {
    await this.backend.services.firestore.doc(path).set({ ...fields, updatedAt: this.getDate() });
  }

  /** Returns the post's id. */
  async submitPost(
    circleId: string,
    { author, scenes = [], ...fields }: DemoPost,
  ): Promise<string> {
    const postId = randomUUID();
    const authorId = await this.getUserId(author);
    const photoKeys = await Promise.all(
      scenes.map((scene) => this.uploadScene(circleId, authorId, postId, scene)),
    );
    this.backend.now = this.backend.services.getNow() + MINUTE_MS;
    await this.writeDocument(`posts/${postId}`, {
      ...postContentSchema.parse({ ...EMPTY_POST_CONTENT, kind: 'story', ...fields, photoKeys }),
      circleId,
      authorId,
      issueId: null,
      status: 'submitted',
      revision: 1,
      lastWriteId: postId,
      submittedAt: this.getDate(),
      createdAt: this.getDate(),
    });
    return postId;
  }

  /** Advances the clock to the open issue's cutoff and runs the publication. */
  async publishOpenIssue(circleId: string): Promise<void> {
    const { openIssue } = await this.getCircle(circleId);
    if (!openIssue) throw new Error(`circleId ${circleId} has no open issue`);
    this.backend.now = openIssue.publishAt;
    await this.backend.services.taskQueue.enqueue(publishIssueTask, { issueId: openIssue.id });
    await this.backend.runTasks();
  }

  getDate(): Date {
    return new Date(this.backend.services.getNow());
  }
}
