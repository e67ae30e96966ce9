export { usePushRegistration } from './data/use-notification-permission';
export { useReminderSummary } from './data/use-reminder-summary';
export { BlockedNotice } from './ui/BlockedNotice';
export { ExactAlarmNotice } from './ui/ExactAlarmNotice';
export { ReminderEffects } from './ui/ReminderEffects';
export { ReminderScreen } from './ui/ReminderScreen';
export { TimePickerSheet } from './ui/TimePickerSheet';
