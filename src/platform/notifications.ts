// Local notifications. A browser can't schedule any, so the web build leaves this file out: see the
// twins in features/reminders.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'reminders';

export type Notice = {
  id: string;
  title: string;
  body: string;
  /** Comes back unchanged, which a trigger doesn't: iOS turns a date into an interval. */
  payload: string;
};

/** `button` is null for a tap on the notification itself. */
export type Answer = Notice & { button: string | null };

const noticeOf = ({ identifier, content }: Notifications.NotificationRequest): Notice => ({
  id: identifier,
  title: content.title ?? '',
  body: content.body ?? '',
  payload: typeof content.data?.payload === 'string' ? content.data.payload : '',
});

/** Android lets a channel be turned off while the app as a whole is still allowed. */
async function isChannelOff() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** `granted` alone can be true on Android while notifications are off, so this reads `status`. */
export const isAllowed = async () =>
  (await Notifications.getPermissionsAsync()).status === 'granted' && !(await isChannelOff());

/** Creates Android's channel, or renames it. */
export async function nameChannel(name: string) {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
}

/** Shows the system's question where it still can be shown. Resolves to whether it is allowed. */
export async function askPermission(channelName: string) {
  // Android asks only for an app that has a channel, and calls one that it never asked `denied`.
  await nameChannel(channelName);
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted' && canAskAgain) {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return isAllowed();
}

export const openSystemSettings = () => Linking.openSettings();

/** Defines a named set of buttons, from their ids to their labels. */
export const defineButtons = (name: string, labels: Record<string, string>) =>
  Notifications.setNotificationCategoryAsync(
    name,
    Object.entries(labels).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      // Without this, a button does nothing once the app has been closed.
      options: { opensAppToForeground: true },
    })),
  );

/** Replaces any pending notice with the same id. `at` must be in the future. */
export const schedule = ({ id, title, body, payload }: Notice, at: number, buttons?: string) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { payload },
      ...(buttons && { categoryIdentifier: buttons }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });

export const pendingNotices = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(noticeOf);

export const shownNotices = async () =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => noticeOf(request));

export const cancel = (id: string) => Notifications.cancelScheduledNotificationAsync(id);
export const dismiss = (id: string) => Notifications.dismissNotificationAsync(id);

/** Reports each answer once, starting with the one that opened the app. */
export function watchAnswers(onAnswer: (answer: Answer) => void) {
  function take() {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { actionIdentifier, notification } = response;
    const tapped = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    onAnswer({ ...noticeOf(notification.request), button: tapped ? null : actionIdentifier });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  take();
  return () => subscription.remove();
}
