DROP TABLE check_in_tokens, reminders, mail_outbox, notification_preferences, notifications;
ALTER TABLE members DROP COLUMN imported_on;
