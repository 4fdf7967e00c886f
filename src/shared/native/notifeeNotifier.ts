import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import type {FallbackNotificationText, Notifier} from './notifier';

const CHANNEL_ID = 'fallback';
const SERVICE_NOTIFICATION_ID = 'fallback-service';
const RESUME_NOTIFICATION_ID = 'fallback-resume';

const ANDROID_OPTIONS: NotificationAndroid = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_mark',
  pressAction: {id: 'default', launchActivity: 'default'},
};

async function displayServiceNotification(text: FallbackNotificationText): Promise<void> {
  await notifee.displayNotification({
    id: SERVICE_NOTIFICATION_ID,
    title: text.title,
    body: text.body,
    android: {
      ...ANDROID_OPTIONS,
      ongoing: true,
      asForegroundService: true,
      // The manifest declares specialUse, whose own constant exists only from Android 14.
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST],
    },
  });
}

async function displayResumeNotification(text: FallbackNotificationText): Promise<void> {
  await notifee.displayNotification({
    id: RESUME_NOTIFICATION_ID,
    body: text.tapToResume,
    android: ANDROID_OPTIONS,
  });
}

/** Registers notifee's headless tasks, so call it once, from the entry file. */
export function createNotifeeNotifier(): Notifier {
  let isRunning = false;
  // notifee starts its first task 500 ms late, so a quick restart leaves two tasks running.
  const taskResolvers: (() => void)[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();

  // notifee keeps the service in the foreground until this task's promise settles.
  notifee.registerForegroundService(
    () =>
      new Promise<void>(resolve => {
        if (isRunning) {
          taskResolvers.push(resolve);
        } else {
          resolve();
        }
      }),
  );
  // notifee requires a handler. A tap only opens the app, which `pressAction` does natively.
  notifee.onBackgroundEvent(() => Promise.resolve());

  /** Runs operations one at a time, so that a stop cannot overtake the start before it. */
  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function startService(text: FallbackNotificationText): Promise<boolean> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: text.channelName,
      importance: AndroidImportance.LOW,
      badge: false,
      lights: false,
      vibration: false,
    });
    const wasRunning = isRunning;
    isRunning = true;
    try {
      // A repeated call shows the notification if its permission was granted in the meantime.
      await displayServiceNotification(text);
    } catch {
      // Android 12 and later refuse most starts from the background. notifee logs the cause.
      isRunning = wasRunning;
    }
    if (isRunning) {
      await notifee.cancelDisplayedNotification(RESUME_NOTIFICATION_ID);
    } else {
      await displayResumeNotification(text);
    }
    return isRunning;
  }

  async function stopService(): Promise<void> {
    isRunning = false;
    taskResolvers.splice(0).forEach(resolve => resolve());
    await notifee.stopForegroundService();
    await notifee.cancelDisplayedNotification(RESUME_NOTIFICATION_ID);
  }

  return {
    startForegroundService: text => enqueueOperation(() => startService(text)),
    stopForegroundService: () => enqueueOperation(stopService),
  };
}
