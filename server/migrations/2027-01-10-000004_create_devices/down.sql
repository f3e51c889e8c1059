DROP INDEX attendance_flagged_index;
DROP TABLE unreadable_punches, unmatched_punches, punches, devices;
