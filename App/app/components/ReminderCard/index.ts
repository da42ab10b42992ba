export { default, type Reminder } from './ReminderCard';
