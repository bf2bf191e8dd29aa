export { ReminderEditorScreen as default } from '../features/reminders/reminder-editor-screen';
