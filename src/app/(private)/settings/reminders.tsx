export { ReminderScreen as default } from '@/modules/reminders';
