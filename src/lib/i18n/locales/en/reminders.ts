export const reminders = {
  title: 'Daily reminder',
  toggle: 'Remind me to practise',
  off: 'Off',
  schedulingFailed: 'Your phone didn’t accept the reminder. Turn it off and on again.',
  offlineHint: 'Reminders arrive without signal too.',
  blocked: {
    title: 'Blocked in system settings',
    message: 'To get reminders, allow notifications for Caplamp.',
  },
  exactAlarm: {
    message:
      'Android may deliver the reminder late unless Caplamp is allowed in “Alarms & reminders”.',
    action: 'Check the setting',
  },
  empty: {
    title: 'Keep your streak going',
    message: 'Turn on the reminder, then choose a time and the days that fit your roster.',
  },
  time: {
    title: 'Reminder time',
    change: 'Reminder time {{time}}, change',
    hour: 'Hour',
    minute: 'Minute',
    confirm: 'Remind me at {{time}}',
  },
  days: {
    title: 'Days',
    everyDay: 'Every day',
    weekdays: 'Weekdays',
    required: 'Keep at least one day, or turn the reminder off.',
  },
  notification: {
    title: 'Time to practise your English',
    body: 'Today’s plan is ready. One task keeps your streak going.',
  },
} as const;
