DROP INDEX payments_refunded_index;
