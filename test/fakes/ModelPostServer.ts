import { postContentSchema, postSchema } from '@inkfold/core/documents/post';
import { AppError } from '@inkfold/core/errors';

import { SERVER_TIME } from '@/services/Database';

import { CIRCLE_FIELDS } from '../support/defaultFields';

/** The posts and photos of one author in the circle `home`, under the rules of firestore.rules and `uploadPhoto`. */
export class ModelPostServer {
  posts = new Map();
  /** By key: `{ postId, content }`. */
  photos = new Map();
  /** Every key that an upload request named, in order. */
  uploadedKeys = [];
  listeners = new Set();
  teamIds = [];
  issueCount = 0;
  isMember = true;
  /** Makes `home` a special edition whose cutoff has passed. */
  isClosed = false;
  /** An error code with which `uploadPhoto` rejects every new photo. */
  uploadErrorCode = null;
  now = 1;

  listPosts() {
    return [...this.posts].map(([id, fields]) => postSchema.parse({ ...fields, id }));
  }

  listStatusesAndBodies() {
    return this.listPosts().map(({ status, body }) => [status, body]);
  }

  queryPosts({ where }) {
    return this.listPosts().filter((post) =>
      Object.entries(where).every(([name, value]) => [value].flat().includes(post[name])),
    );
  }

  publishIssue() {
    this.issueCount += 1;
    for (const [id, post] of this.posts) {
      if (post.status === 'submitted') {
        this.posts.set(id, { ...post, status: 'published', issueId: `issue${this.issueCount}` });
      }
    }
    this.listeners.forEach((listener) => listener());
  }

  /** As a publication does with a claimed post that it cannot print. */
  returnPostsToDraft() {
    for (const [id, post] of this.posts) {
      const fields = { status: 'draft', issueId: null, submittedAt: null };
      this.posts.set(id, { ...post, ...fields, revision: post.revision + 1 });
    }
    this.listeners.forEach((listener) => listener());
  }

  isWriteAllowed(stored, post) {
    const wasSubmitted = stored?.status === 'submitted';
    const submitTime = wasSubmitted ? stored.submittedAt : this.now;
    const hasValidTeam =
      post.teamId === null || post.teamId === stored?.teamId || this.teamIds.includes(post.teamId);
    return (
      this.isMember &&
      (!this.isClosed || (post.status === 'deleted' && !wasSubmitted)) &&
      (stored?.issueId ?? null) === null &&
      post.revision === (stored?.revision ?? 0) + 1 &&
      post.createdAt === (stored?.createdAt ?? this.now) &&
      post.submittedAt === (post.status === 'submitted' ? submitTime : null) &&
      postContentSchema.safeParse(post).success &&
      hasValidTeam
    );
  }

  setDocuments(fieldsByPath) {
    this.now += 1;
    const posts = Object.entries(fieldsByPath).map(([path, fields]) => {
      const id = path.slice('posts/'.length);
      const entries = Object.entries(fields).map(([name, value]) => [
        name,
        value === SERVER_TIME ? this.now : value,
      ]);
      return [id, { ...this.posts.get(id), ...Object.fromEntries(entries) }];
    });
    if (!posts.every(([id, post]) => this.isWriteAllowed(this.posts.get(id), post)))
      throw new AppError('permissionDenied', 'The write violates the post rules');
    posts.forEach(([id, post]) => this.posts.set(id, post));
    this.listeners.forEach((listener) => listener());
  }

  listDocuments(spec) {
    return spec.collection === 'posts' ? this.queryPosts(spec) : this.teamIds.map((id) => ({ id }));
  }

  /** The circle document, with a cutoff that no post misses. */
  getCircle() {
    const number = this.issueCount;
    return {
      ...CIRCLE_FIELDS,
      isSpecialEdition: this.isClosed,
      openIssue: { id: `issue${number + 1}`, publishAt: Number.MAX_SAFE_INTEGER },
      latestIssue: number > 0 ? { id: `issue${number}`, number } : null,
    };
  }

  /** As in a publication, a photo counts only if it was uploaded for the post that names it. */
  listPhotoContents({ id, photoKeys }) {
    return photoKeys
      .map((key) => this.photos.get(key))
      .filter((photo) => photo?.postId === id)
      .map((photo) => photo.content);
  }

  getDocument({ path }) {
    const [collection, id] = path.split('/');
    if (collection === 'memberships') return this.isMember ? { id } : null;
    if (collection === 'circles') return this.getCircle();
    return this.listPosts().find((post) => post.id === id) ?? null;
  }

  uploadPhoto({ postId, key, base64 }) {
    this.uploadedKeys.push(key);
    if (!this.isMember) throw new AppError('notMember', 'isMember is false');
    if (this.isClosed) throw new AppError('issueClosed', 'isClosed is true');
    const photo = this.photos.get(key);
    if (photo && photo.postId !== postId)
      throw new AppError('permissionDenied', `The photo belongs to postId ${photo.postId}`);
    if (photo) return;
    if (this.posts.get(postId)?.issueId)
      throw new AppError('issueClosed', `postId ${postId} has an issueId`);
    if (this.uploadErrorCode) throw new AppError(this.uploadErrorCode, 'uploadErrorCode is set');
    this.photos.set(key, { postId, content: atob(base64) });
  }

  /** A photo's URL is its content, as in `MemoryFileStore`. */
  getMediaUrls({ keys: [key] }) {
    const photo = this.photos.get(key);
    const isAvailable =
      photo && this.isMember && this.posts.get(photo.postId)?.status !== 'deleted';
    return {
      photos: [
        isAvailable
          ? { key, status: 'available', url: photo.content }
          : { key, status: 'unavailable' },
      ],
    };
  }
}
