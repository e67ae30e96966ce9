/** `undetermined` until this installation has asked for the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderContent {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

/** The only owner of the app's notifications. They are local: the server sends no push. */
export interface PushGateway {
  /** True where the system delays reminders until the learner allows exact alarms. */
  readonly restrictsExactAlarms: boolean;
  /** Asks for the permission. Returns the installation id, or null when it is denied. */
  register(channelName: string): Promise<string | null>;
  /** Never shows a prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Replaces all reminders with one a week for each of `days` (0 is Sunday) at `time` (`HH:mm`). */
  schedule(time: string, days: number[], content: ReminderContent): Promise<void>;
  /** Removes scheduled and delivered reminders. */
  cancel(): Promise<void>;
  /** Reports each tap once, also the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
