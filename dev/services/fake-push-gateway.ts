import type { NotificationPermission, PushGateway, ReminderContent } from '@/services';

export interface ScheduledReminder extends ReminderContent {
  /** 0 is Sunday. */
  day: number;
  time: string;
}

export class FakePushGateway implements PushGateway {
  readonly calls: ('register' | 'schedule' | 'cancel')[] = [];
  scheduledReminders: ScheduledReminder[] = [];
  restrictsExactAlarms = false;
  rejectsSchedule = false;

  private deliveredReminder: ScheduledReminder | undefined;
  private tapListener: (() => void) | null = null;
  private hasUnreportedTap = false;

  /** `promptAnswer` is what the learner chooses when `register` shows the prompt. */
  constructor(
    public permission: NotificationPermission = 'undetermined',
    private readonly promptAnswer: 'granted' | 'denied' = 'granted',
  ) {}

  async register() {
    this.calls.push('register');
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission === 'granted' ? 'fake-installation-id' : null;
  }

  async getPermission() {
    return this.permission;
  }

  async schedule(time: string, days: number[], content: ReminderContent) {
    this.calls.push('schedule');
    if (this.rejectsSchedule) throw new Error('Scheduling failed because rejectsSchedule is true');
    this.scheduledReminders = days.map((day) => ({ ...content, day, time }));
  }

  async cancel() {
    this.calls.push('cancel');
    this.scheduledReminders = [];
    this.deliveredReminder = undefined;
  }

  subscribeToTaps(listener: () => void) {
    this.tapListener = listener;
    if (this.hasUnreportedTap) listener();
    this.hasUnreportedTap = false;
    return () => {
      this.tapListener = null;
    };
  }

  /** Delivers and returns the reminder that is due on `day` at `time`, if there is one. */
  fireNotification(day: number, time: string): ScheduledReminder | undefined {
    this.deliveredReminder = this.scheduledReminders.find(
      (reminder) => reminder.day === day && reminder.time === time,
    );
    return this.deliveredReminder;
  }

  /** Without a listener, the app is not running and learns of the tap when it subscribes. */
  tapNotification(): void {
    if (!this.deliveredReminder) throw new Error('No notification has been delivered');
    this.deliveredReminder = undefined;
    if (this.tapListener) this.tapListener();
    else this.hasUnreportedTap = true;
  }
}
