DROP FUNCTION update_member_totals CASCADE;
DROP TABLE audit_entries, attendance, refunds, receipts, receipt_counters, payments, adjustments,
    freezes, memberships, member_photos, member_totals, members, plans, idempotency_keys, sessions,
    user_branches, users, accounts, branches, gyms;
