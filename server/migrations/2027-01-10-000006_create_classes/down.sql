DROP TABLE branch_closures, bookings, slots, batches;
