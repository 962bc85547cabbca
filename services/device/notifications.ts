import { deviceTokenSchema } from '@inkfold/core/contracts/devices';
import { parseJson } from '@inkfold/core/parseJson';
import { pushDataSchema, type PushData } from '@inkfold/core/pushData';
import { Mutex } from 'es-toolkit/promise/mutex';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking } from 'react-native';
import { z } from 'zod/v4';

import type { NotificationPermission, Notifications } from '../Notifications';

const PUSH_TASK_NAME = 'handle-push';

/** The keys of a data-only FCM message. An APNs message has none of them. */
const fcmDataSchema = z.object({
  title: z.string(),
  message: z.string(),
  channelId: z.string(),
  tag: z.string(),
});

const scheduleMutex = new Mutex();

/**
 * Android shows a data-only message only while the app is in the background. `tag` is also the
 * identifier that it uses then, so a message can never appear twice.
 */
async function presentForegroundPush(payload: unknown, data: PushData): Promise<void> {
  const fcmData = fcmDataSchema.safeParse(payload).data;
  if (!fcmData || AppState.currentState !== 'active') return;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: fcmData.tag,
    content: { title: fcmData.title, body: fcmData.message, data },
    trigger: { channelId: fcmData.channelId },
  });
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

// The library contacts Expo's servers only after `getExpoPushTokenAsync`, which must stay unused.
export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async setChannels(channels) {
    const { DEFAULT, LOW } = ExpoNotifications.AndroidImportance;
    for (const { id, name, isSilent } of channels) {
      await ExpoNotifications.setNotificationChannelAsync(id, {
        name,
        importance: isSilent ? LOW : DEFAULT,
      });
    }
  },

  async setScheduled(localNotifications) {
    await scheduleMutex.acquire();
    try {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      const type = ExpoNotifications.SchedulableTriggerInputTypes.DATE;
      for (const { showAt, channelId, isSilent, ...content } of localNotifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          content: { ...content, sound: !isSilent },
          trigger: { type, date: showAt, channelId },
        });
      }
    } finally {
      scheduleMutex.release();
    }
  },

  watchToken(listener) {
    let isActive = true;
    let lastValue: string | undefined;
    // A request delivers its token twice: through the promise and through the event.
    function deliverToken({ type, data }: ExpoNotifications.DevicePushToken) {
      const token = deviceTokenSchema.parse({ platform: type, value: data });
      if (!isActive || token.value === lastValue) return;
      lastValue = token.value;
      listener(token);
    }
    const subscription = ExpoNotifications.addPushTokenListener(deliverToken);
    ExpoNotifications.getDevicePushTokenAsync()
      .then(deliverToken)
      .catch((error: unknown) => console.warn('Requesting the device token failed', error));
    return () => {
      isActive = false;
      subscription.remove();
    };
  },

  async revokeToken() {
    ExpoNotifications.clearLastNotificationResponse();
    await ExpoNotifications.dismissAllNotificationsAsync();
    await ExpoNotifications.unregisterForNotificationsAsync();
  },

  watchTaps(listener) {
    function deliverTap({ notification }: ExpoNotifications.NotificationResponse) {
      ExpoNotifications.clearLastNotificationResponse();
      const { data } = pushDataSchema.safeParse(notification.request.content.data);
      if (data) listener(data);
    }
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) deliverTap(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverTap);
    return () => subscription.remove();
  },

  setPushHandler(handlePush) {
    // Without a handler, a push that arrives while the app is open is not shown.
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    defineTask<ExpoNotifications.NotificationTaskPayload>(PUSH_TASK_NAME, async (task) => {
      if ('actionIdentifier' in task.data) return;
      const { data } = pushDataSchema.safeParse(parseJson(task.data.data.dataString));
      if (!data) return;
      await presentForegroundPush(task.data.data, data);
      await handlePush(data);
    });
    ExpoNotifications.registerTaskAsync(PUSH_TASK_NAME).catch((error: unknown) =>
      console.warn(`Registering the task ${PUSH_TASK_NAME} failed`, error),
    );
  },
};
