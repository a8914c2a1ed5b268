// An in-memory scheduler with the limits and rejections of expo-notifications' Kotlin and Swift.
// iOS's cap and its refusal to ask twice are the system's own, and come from its documentation.
import { Platform } from 'react-native';

const IOS_MOST_PENDING = 64;
const isAndroid = () => Platform.OS === 'android';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };

const newPhone = () => ({
  /** Each call that scheduled something, as `{ id, trigger, title }`. */
  calls: [],
  granted: false,
  /** What the user says to the system's question, how often it was shown and how often refused. */
  userAllows: true,
  questions: 0,
  refusals: 0,
  /** A message with which scheduling is rejected. */
  failure: null,
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: new Map(),
  lastResponse: null,
});
const listeners = new Set();

export const phone = {
  ...newPhone(),
  reset: () => void Object.assign(phone, newPhone()),
  /** Shows every notification whose time has come. Android may do this late. */
  deliver() {
    for (const [id, request] of phone.pending) {
      if (request.at > Date.now() || !request.armed) continue;
      phone.pending.delete(id);
      if (phone.granted) phone.shown.set(id, request);
    }
  },
  /** Android clears the alarms, but the library's list of them survives. */
  forceStop() {
    if (isAndroid()) for (const request of phone.pending.values()) request.armed = false;
  },
  /** Taps a shown notification, or its button with a label. */
  answer(id, label) {
    const request = phone.shown.get(id);
    if (!request) throw new Error(`${id} is not shown`);
    const buttons = phone.categories.get(request.content.categoryIdentifier) ?? [];
    const button = buttons.find(({ buttonTitle }) => buttonTitle === label);
    if (label && !button?.options?.opensAppToForeground) throw new Error(`No working ${label}`);
    if (!button || !isAndroid()) phone.shown.delete(id);
    phone.lastResponse = {
      actionIdentifier: button?.identifier ?? DEFAULT_ACTION_IDENTIFIER,
      notification: { request: readBack(request) },
    };
    for (const listener of listeners) listener(phone.lastResponse);
  },
};

const readBack = ({ identifier, content, at, seconds, channelId }) => ({
  identifier,
  content: JSON.parse(JSON.stringify(content)),
  trigger: isAndroid()
    ? { type: 'date', value: at, repeats: false, channelId }
    : { type: 'timeInterval', seconds, repeats: false },
});

export async function getPermissionsAsync() {
  const { granted, refusals } = phone;
  const refused = isAndroid() || refusals > 0 ? 'denied' : 'undetermined';
  const canAskAgain = granted || refusals < (isAndroid() ? 2 : 1);
  return { status: granted ? 'granted' : refused, granted, canAskAgain };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!isAndroid() || phone.channels.size > 0)) {
    phone.questions++;
    if (phone.userAllows) phone.granted = true;
    else phone.refusals++;
  }
  return getPermissionsAsync();
}

export const getNotificationChannelAsync = async (id) => phone.channels.get(id) ?? null;

/** An app may rename its channel, but not undo what the user did to its importance. */
export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid())
    phone.channels.set(id, { ...channel, ...phone.channels.get(id), name: channel.name });
}

export async function setNotificationCategoryAsync(id, actions) {
  if (/[:-]/.test(id) || actions.length === 0) throw new Error(`Bad category ${id}`);
  phone.categories.set(id, actions);
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger?.type !== 'date') throw new TypeError('This stand-in knows only date triggers');
  const { channelId } = trigger;
  if (isAndroid() && !phone.channels.has(channelId)) throw new Error(`No channel ${channelId}`);
  const at = Number(trigger.date);
  const seconds = Math.floor(at / 1000) - Date.now() / 1000;
  const failure = phone.failure ?? (!isAndroid() && seconds <= 0 && 'interval must be above 0');
  if (failure) {
    const error = new Error(`Failed to schedule notification, ${failure}`);
    throw Object.assign(error, { code: 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE' });
  }
  phone.calls.push({ id: identifier, trigger, title: content.title });
  phone.pending.delete(identifier);
  if (seconds > 0 && (isAndroid() || phone.pending.size < IOS_MOST_PENDING)) {
    phone.pending.set(identifier, { identifier, content, at, seconds, channelId, armed: true });
  }
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...phone.pending.values()].map(readBack);
export const getPresentedNotificationsAsync = async () =>
  [...phone.shown.values()].map((request) => ({ request: readBack(request) }));
export const cancelScheduledNotificationAsync = async (id) => void phone.pending.delete(id);
export const dismissNotificationAsync = async (id) => void phone.shown.delete(id);

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
