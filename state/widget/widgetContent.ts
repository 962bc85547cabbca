import { URL_SCHEME } from '@inkfold/core/appIdentity';
import { getOpenIssueNumber, type Circle } from '@inkfold/core/documents/circle';
import { getIssueLink } from '@inkfold/core/issueLinks';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import type { Language, Photo } from '@inkfold/core/primitives';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { maxBy } from 'es-toolkit/array/maxBy';

import { createFormatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { WidgetContent } from '@/services/HomeWidget';
import type { DeviceLocale, Services } from '@/services/Services';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { redactCover } from '../participation/redactCover';
import type { PhotoCache } from '../photos/PhotoCache';

const PHOTO_SIZE = 520;
const APP_LINK = `${URL_SCHEME}://`;

interface WidgetSources extends Pick<Services, 'files' | 'getDeviceLocale'> {
  photos: PhotoCache;
}

/** Returns the circle with the most recent issue, or else the first. */
export function selectWidgetCircle(circles: Circle[]): Circle | undefined {
  return maxBy(circles, (circle) => circle.latestIssue?.publishAt ?? 0);
}

export function getMessageContent(
  state: 'signedOut' | 'noCircle',
  language: Language,
): WidgetContent {
  return {
    masthead: 'Inkfold',
    styleId: 'classic',
    issueNumber: '',
    headline: i18n.getFixedT(language)(`device.widget.${state}`),
    nextPublication: '',
    photoBase64: '',
    url: APP_LINK,
    dueIssue: null,
  };
}

function formatIssueNumber(circle: Circle, number: number, language: Language): string {
  const t = i18n.getFixedT(language);
  return circle.isSpecialEdition
    ? t('circles.specialEdition')
    : t('common.issueNumber', { number });
}

/** It links to Circles and does not say that the issue is out, because an editor can still postpone it. */
function getDueIssue(circle: Circle, language: Language): WidgetContent['dueIssue'] {
  if (!circle.openIssue) return null;
  return {
    publishAt: circle.openIssue.publishAt,
    issueNumber: formatIssueNumber(circle, getOpenIssueNumber(circle), language),
    headline: i18n.getFixedT(language)('device.widget.due'),
    url: APP_LINK,
  };
}

function formatNextPublication(
  { openIssue, isSpecialEdition }: Circle,
  device: DeviceLocale,
): string {
  if (!openIssue) return '';
  const t = i18n.getFixedT(device.language);
  const formatter = createFormatter(t, device);
  const time = isSpecialEdition
    ? formatter.formatInstantDate(openIssue.publishAt)
    : formatter.formatPublishTime(openIssue.publishAt, device.timeZone);
  return t('device.widget.next', { time });
}

/** Returns '' on failure, because the text must update even if the photo cannot be downloaded. */
async function loadLeadPhoto(
  { files, photos }: WidgetSources,
  circleId: string,
  { key }: Photo,
): Promise<string> {
  try {
    const { status } = await photos.getPhoto(circleId, key, PHOTO_SIZE);
    if (status !== 'available') return '';
    return await files.readBase64(photos.getPath(circleId, key, PHOTO_SIZE));
  } catch (error) {
    console.warn(`Loading the widget photo ${key} failed`, error);
    return '';
  }
}

export async function loadWidgetContent(
  sources: WidgetSources,
  circle: Circle | undefined,
  hiddenItems: RedactionTarget[],
  language: Language,
): Promise<WidgetContent> {
  const emptyContent = getMessageContent('noCircle', language);
  if (!circle) return emptyContent;
  const t = i18n.getFixedT(language);
  const nextPublication = formatNextPublication(circle, { ...sources.getDeviceLocale(), language });
  const dueIssue = getDueIssue(circle, language);
  const issue = circle.latestIssue;
  if (!issue) {
    const headline = t('device.widget.firstIssue');
    return {
      ...emptyContent,
      masthead: circle.name,
      styleId: circle.style,
      headline,
      nextPublication,
      dueIssue,
    };
  }
  const cover = redactCover(issue.cover, hiddenItems);
  const context = getIntervalContext(cover);
  // Anyone can see a home screen, and nobody should learn of a death from it.
  const { headline, photo } =
    cover.tone === 'regular'
      ? cover
      : { headline: t(`device.widget.tones.${cover.tone}`, { context }), photo: null };
  const hasPhoto = photo && !arePhotosExpired(circle, issue.publishAt, Date.now());
  return {
    masthead: issue.cover.title,
    styleId: issue.cover.style,
    ...(issue.cover.accentColor && { accentColor: issue.cover.accentColor }),
    issueNumber: formatIssueNumber(circle, issue.number, language),
    headline: headline ?? t('device.widget.quietWeek', { context }),
    nextPublication,
    photoBase64: hasPhoto ? await loadLeadPhoto(sources, circle.id, photo) : '',
    url: getIssueLink({ circleId: circle.id, issueId: issue.id }),
    dueIssue,
  };
}
