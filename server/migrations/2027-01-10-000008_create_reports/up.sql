ALTER TABLE memberships
    -- Brought in from a spreadsheet: neither a sale nor a renewal.
    ADD COLUMN is_imported boolean NOT NULL DEFAULT false,
    -- The date of cancelled_at in the gym's time zone.
    ADD COLUMN cancelled_on date;

-- What each membership means for retention, given the member's other memberships.
-- Written only by refresh_membership_outcomes.
CREATE TABLE membership_outcomes (
    gym_id uuid NOT NULL,
    membership_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    -- The date of the sale, if the member had bought or imported a membership before it.
    renewed_on date,
    -- The dates that no earlier membership covers. Empty when covered_from > ended_on.
    covered_from date NOT NULL,
    ended_on date NOT NULL,
    -- NULL when the end of this membership called for no renewal.
    outcome text CHECK (outcome IN ('retained', 'lapsed')),
    PRIMARY KEY (gym_id, membership_id),
    FOREIGN KEY (gym_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE FUNCTION refresh_membership_outcomes(target_gym_id uuid, target_member_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    grace_days CONSTANT integer := 30;
BEGIN
    WITH spans AS (
        SELECT gym_id, id, branch_id, sold_on, created_at, is_imported,
            cancelled_at IS NOT NULL AS is_cancelled,
            CASE WHEN is_imported THEN greatest(start_date, sold_on) ELSE start_date END AS started_on,
            least(end_date, cancelled_on - 1, CASE WHEN sessions_left = 0 THEN (
                SELECT coalesce(max(local_date), start_date - 1) FROM attendance
                WHERE gym_id = target_gym_id AND member_id = target_member_id
                    AND membership_id = memberships.id AND undone_at IS NULL
            ) END) AS ended_on
        FROM memberships
        WHERE gym_id = target_gym_id AND member_id = target_member_id
    ), neighbors AS (
        SELECT *,
            bool_or(NOT is_cancelled) OVER earlier_sales AS has_earlier_sale,
            max(ended_on) FILTER (WHERE started_on <= ended_on) OVER earlier_starts AS covered_until,
            min(started_on) FILTER (WHERE started_on <= ended_on) OVER later_ends AS next_start
        FROM spans
        WINDOW
            earlier_sales AS (ORDER BY created_at, started_on, id
                ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING),
            earlier_starts AS (ORDER BY started_on, id
                ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING),
            later_ends AS (ORDER BY ended_on, created_at, id
                ROWS BETWEEN 1 FOLLOWING AND UNBOUNDED FOLLOWING)
    )
    INSERT INTO membership_outcomes AS stored
    SELECT gym_id, id, branch_id,
        CASE WHEN has_earlier_sale AND NOT is_cancelled AND NOT is_imported THEN sold_on END,
        greatest(started_on, covered_until + 1),
        ended_on,
        CASE
            -- It never ran.
            WHEN started_on > ended_on THEN NULL
            WHEN next_start IS NULL OR next_start > ended_on + grace_days THEN 'lapsed'
            -- A plan change, or another membership ran alongside and outlasted this one.
            WHEN is_cancelled OR next_start < started_on THEN NULL
            ELSE 'retained'
        END
    FROM neighbors
    ON CONFLICT (gym_id, membership_id) DO UPDATE SET
        branch_id = excluded.branch_id, renewed_on = excluded.renewed_on,
        covered_from = excluded.covered_from, ended_on = excluded.ended_on,
        outcome = excluded.outcome
    WHERE stored IS DISTINCT FROM excluded;
END
$$;

CREATE FUNCTION update_membership_outcomes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_membership_outcomes(NEW.gym_id, NEW.member_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER membership_outcomes_after_insert AFTER INSERT ON memberships
    FOR EACH ROW EXECUTE FUNCTION update_membership_outcomes();
CREATE TRIGGER membership_outcomes_after_update AFTER UPDATE ON memberships FOR EACH ROW
    WHEN ((OLD.start_date, OLD.end_date, OLD.cancelled_at, OLD.sessions_left = 0)
        IS DISTINCT FROM (NEW.start_date, NEW.end_date, NEW.cancelled_at, NEW.sessions_left = 0))
    EXECUTE FUNCTION update_membership_outcomes();

-- Totals are kept in two steps, so that no check-in or payment waits for a shared row:
--   1. A trigger appends what each write adds or removes to report_changes.
--   2. merge_report_changes, run by a job, moves those rows into report_totals.
-- Readers use the view report_figures, which spans both and is exact at every moment.
CREATE TYPE report_fact AS (
    gym_id uuid, branch_id uuid, local_date date, metric text, key text, count bigint, amount numeric
);

CREATE TABLE report_changes (
    gym_id uuid NOT NULL,
    branch_id uuid NOT NULL,
    local_date date NOT NULL,
    metric text NOT NULL,
    key text NOT NULL,
    count bigint NOT NULL,
    amount numeric NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (gym_id, metric, id)
);

CREATE TABLE report_totals (
    gym_id uuid NOT NULL,
    -- A branch's id, or gym_id for the sum of all branches.
    scope_id uuid NOT NULL,
    metric text NOT NULL,
    -- 'day' sums all keys. A 'month_key' row is dated on the first day of its month.
    grain text NOT NULL CHECK (grain IN ('day', 'day_key', 'month_key')),
    local_date date NOT NULL,
    key text NOT NULL,
    count bigint NOT NULL,
    amount numeric NOT NULL,
    PRIMARY KEY (gym_id, scope_id, metric, grain, local_date, key)
) WITH (fillfactor = 90);

-- Lists the rows of report_totals that a change adds to.
CREATE FUNCTION expand_report_change(change report_changes) RETURNS SETOF report_totals
LANGUAGE sql IMMUTABLE AS $$
    SELECT change.gym_id, scope_id, change.metric, grain, local_date, key, change.count, change.amount
    FROM (VALUES (change.branch_id), (change.gym_id)) AS scopes (scope_id),
        (VALUES
            ('day', change.local_date, ''),
            ('day_key', change.local_date, change.key),
            ('month_key', date_trunc('month', change.local_date::timestamp)::date, change.key)
        ) AS grains (grain, local_date, key)
$$;

CREATE VIEW report_figures AS
    SELECT * FROM report_totals
    UNION ALL
    SELECT change.gym_id, scope_id, change.metric, grain, expanded.local_date, expanded.key,
        change.count, change.amount
    FROM report_changes AS change, expand_report_change(change) AS expanded;

-- The one writer of report_totals.
CREATE FUNCTION merge_report_changes(target_gym_id uuid) RETURNS void LANGUAGE sql AS $$
    WITH merged AS (
        DELETE FROM report_changes WHERE gym_id = target_gym_id RETURNING report_changes AS change
    )
    INSERT INTO report_totals AS totals
    SELECT gym_id, scope_id, metric, grain, local_date, key, sum(count), sum(amount)
    FROM merged, expand_report_change(change)
    GROUP BY gym_id, scope_id, metric, grain, local_date, key
    ORDER BY gym_id, scope_id, metric, grain, local_date, key
    ON CONFLICT (gym_id, scope_id, metric, grain, local_date, key) DO UPDATE SET
        count = totals.count + excluded.count, amount = totals.amount + excluded.amount
$$;

-- list_report_facts states, for each table, what one row contributes to which metric.
-- The metrics are listed in domain::reports::Metric.

CREATE FUNCTION list_revenue_facts(payment payments, branch_id uuid, local_date date, amount numeric)
RETURNS SETOF report_fact LANGUAGE sql STABLE AS $$
    SELECT payment.gym_id, branch_id, local_date, metric, key, 1::bigint, value
    FROM (VALUES
        (CASE WHEN amount > 0 THEN 'payments' ELSE 'refunds' END, payment.method, abs(amount)),
        ('revenue_by_collector', payment.collected_by::text, amount),
        ('revenue_by_plan', coalesce((
            SELECT plan_id::text FROM memberships
            WHERE gym_id = payment.gym_id AND id = payment.membership_id
        ), 'none'), amount),
        ('tax', '', round(amount * payment.tax_rate / (100 + payment.tax_rate), 2))
    ) AS facts (metric, key, value)
    WHERE value IS NOT NULL
$$;

CREATE FUNCTION list_report_facts(payment payments) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT * FROM list_revenue_facts(payment, payment.branch_id, payment.local_date, payment.amount)
    WHERE payment.status IN ('paid', 'refunded')
$$;

-- A refund counts on its own date, against the method, plan and collector of its payment.
CREATE FUNCTION list_report_facts(refund refunds) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT facts.*
    FROM payments,
        list_revenue_facts(payments, refund.branch_id, refund.local_date, -refund.amount) AS facts
    WHERE payments.gym_id = refund.gym_id AND payments.id = refund.payment_id
$$;

CREATE FUNCTION list_report_facts(membership memberships) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT membership.gym_id, membership.branch_id, membership.sold_on, metric, '', 1::bigint, amount
    FROM (VALUES
        ('sales', membership.price - membership.discount),
        ('discounts', nullif(membership.discount, 0))
    ) AS facts (metric, amount)
    WHERE amount IS NOT NULL AND NOT membership.is_imported
$$;

CREATE FUNCTION list_report_facts(adjustment adjustments) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT adjustment.gym_id, adjustment.branch_id, adjustment.local_date, 'cancellation_credits',
        '', 1::bigint, -adjustment.amount
    WHERE adjustment.kind = 'cancellation_credit'
$$;

CREATE FUNCTION list_report_facts(entry attendance) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT entry.gym_id, entry.branch_id, entry.local_date, metric, key, count, 0.0
    FROM (VALUES
        ('check_ins', extract(isodow FROM entry.local_date) || ' ' || entry.local_hour, 1),
        ('check_outs', '', CASE WHEN entry.check_out IS NOT NULL THEN 1 END),
        ('attendance_minutes', '', (extract(epoch FROM entry.check_out - entry.check_in) / 60)::bigint)
    ) AS facts (metric, key, count)
    WHERE count IS NOT NULL AND entry.undone_at IS NULL
$$;

CREATE FUNCTION list_report_facts(member members) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT member.gym_id, member.branch_id, local_date, metric, key, 1::bigint, amount
    FROM (VALUES
        ('joins', CASE WHEN member.imported_on IS NULL THEN member.joined_on END,
            member.created_by::text, 0),
        ('expiries', CASE WHEN member.status = 'expiring' THEN member.end_date END, '', 0),
        ('dues', member.due_since, '', member.balance)
    ) AS facts (metric, local_date, key, amount)
    WHERE local_date IS NOT NULL AND member.deleted_at IS NULL
$$;

CREATE FUNCTION list_report_facts(membership membership_outcomes) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT membership.gym_id, membership.branch_id, local_date, metric, '', count::bigint, 0.0
    FROM (VALUES
        ('renewals', membership.renewed_on, 1),
        (membership.outcome, membership.ended_on + 1, 1),
        ('coverage_change', membership.covered_from, 1),
        ('coverage_change', greatest(membership.covered_from, membership.ended_on + 1), -1)
    ) AS facts (metric, local_date, count)
    WHERE metric IS NOT NULL AND local_date IS NOT NULL
$$;

CREATE FUNCTION list_report_facts(slot slots) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT slot.gym_id, slot.branch_id, slot.local_date, metric, slot.trainer_id::text,
        count::bigint, 0.0
    FROM (VALUES
        ('slots', 1),
        ('slot_capacity', slot.capacity),
        ('slot_bookings', slot.booked_count),
        ('slot_attendance', slot.attended_count),
        ('slot_no_shows', slot.no_show_count)
    ) AS facts (metric, count)
    WHERE count <> 0 AND slot.cancelled_at IS NULL
$$;

-- PL/pgSQL compiles a trigger function once per table, which selects the overload.
CREATE FUNCTION record_report_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        INSERT INTO report_changes SELECT * FROM list_report_facts(NEW);
    ELSIF TG_OP = 'DELETE' THEN
        INSERT INTO report_changes
        SELECT gym_id, branch_id, local_date, metric, key, -count, -amount FROM list_report_facts(OLD);
    ELSIF NEW IS DISTINCT FROM OLD THEN
        INSERT INTO report_changes
        SELECT gym_id, branch_id, local_date, metric, key, sum(sign * count), sum(sign * amount)
        FROM (
            SELECT 1 AS sign, * FROM list_report_facts(NEW)
            UNION ALL
            SELECT -1, * FROM list_report_facts(OLD)
        ) AS facts
        GROUP BY gym_id, branch_id, local_date, metric, key
        HAVING (sum(sign * count), sum(sign * amount)) <> (0, 0);
    END IF;
    RETURN NULL;
END
$$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['payments', 'refunds', 'memberships', 'adjustments',
        'attendance', 'members', 'membership_outcomes', 'slots']
    LOOP
        EXECUTE format('CREATE TRIGGER record_report_changes AFTER INSERT OR UPDATE OR DELETE ON %I
            FOR EACH ROW EXECUTE FUNCTION record_report_changes()', table_name);
    END LOOP;
END
$$;

-- Lists what the stored figures lack, compared with the raw rows. Normally empty.
CREATE FUNCTION list_report_discrepancies(target_gym_id uuid) RETURNS SETOF report_fact
LANGUAGE sql STABLE AS $$
    SELECT gym_id, branch_id, local_date, metric, key, sum(count)::bigint, sum(amount)
    FROM (
        SELECT facts.* FROM payments, list_report_facts(payments) AS facts
        UNION ALL SELECT facts.* FROM refunds, list_report_facts(refunds) AS facts
        UNION ALL SELECT facts.* FROM memberships, list_report_facts(memberships) AS facts
        UNION ALL SELECT facts.* FROM adjustments, list_report_facts(adjustments) AS facts
        UNION ALL SELECT facts.* FROM attendance, list_report_facts(attendance) AS facts
        UNION ALL SELECT facts.* FROM members, list_report_facts(members) AS facts
        UNION ALL SELECT facts.* FROM slots, list_report_facts(slots) AS facts
        UNION ALL SELECT facts.*
            FROM membership_outcomes, list_report_facts(membership_outcomes) AS facts
        UNION ALL SELECT gym_id, scope_id, local_date, metric, key, -count, -amount
            FROM report_figures WHERE grain = 'day_key' AND scope_id <> gym_id
    ) AS facts
    WHERE gym_id = target_gym_id
    GROUP BY gym_id, branch_id, local_date, metric, key
    HAVING (sum(count), sum(amount)) <> (0, 0)
$$;

-- Brings the totals in line with rows that were loaded with triggers disabled.
CREATE FUNCTION rebuild_report_totals(target_gym_id uuid) RETURNS void LANGUAGE sql AS $$
    SELECT refresh_membership_outcomes(gym_id, id) FROM members WHERE gym_id = target_gym_id;
    INSERT INTO report_changes SELECT * FROM list_report_discrepancies(target_gym_id);
    SELECT merge_report_changes(target_gym_id);
$$;
SELECT rebuild_report_totals(id) FROM gyms;

-- One row per received payment and per refund. The amounts add up to revenue.
CREATE VIEW revenue_entries AS
    SELECT entries.gym_id, entries.id, entries.payment_id, entries.branch_id, entries.local_date,
        entries.occurred_at, entries.amount, entries.method, entries.tax_rate, entries.external_ref,
        entries.note, entries.collected_by, users.name AS collector_name,
        members.name AS member_name, branches.name AS branch_name, receipts.receipt_no,
        memberships.plan_name
    FROM (
        SELECT gym_id, id, id AS payment_id, branch_id, local_date, paid_at AS occurred_at,
            amount::numeric, method, tax_rate, external_ref, note, collected_by, member_id,
            membership_id
        FROM payments WHERE status IN ('paid', 'refunded')
        UNION ALL
        SELECT refunds.gym_id, refunds.id, payment_id, refunds.branch_id, refunds.local_date,
            refunded_at, -refunds.amount, method, tax_rate, external_ref, reason, collected_by,
            member_id, membership_id
        FROM refunds
        JOIN payments ON (payments.gym_id, payments.id) = (refunds.gym_id, refunds.payment_id)
    ) AS entries
    JOIN users ON users.id = entries.collected_by
    JOIN members ON (members.gym_id, members.id) = (entries.gym_id, entries.member_id)
    JOIN branches ON (branches.gym_id, branches.id) = (entries.gym_id, entries.branch_id)
    LEFT JOIN receipts ON (receipts.gym_id, receipts.payment_id) = (entries.gym_id, entries.payment_id)
    LEFT JOIN memberships ON (memberships.gym_id, memberships.id) = (entries.gym_id, entries.membership_id);

-- A count of a branch's cash on one date. A recount is another row; no row changes.
CREATE TABLE cash_reconciliations (
    gym_id uuid NOT NULL,
    id uuid NOT NULL,
    branch_id uuid NOT NULL,
    local_date date NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    opening_cash numeric(10, 2) NOT NULL CHECK (opening_cash >= 0),
    expected_cash numeric(16, 2) NOT NULL,
    counted_cash numeric(10, 2) NOT NULL CHECK (counted_cash >= 0),
    revenue numeric(16, 2) NOT NULL,
    -- The revenue entries that this count included. Any other entry of local_date came late.
    entry_ids uuid[] NOT NULL,
    note text,
    counted_by uuid NOT NULL,
    counted_at timestamptz NOT NULL,
    PRIMARY KEY (gym_id, id),
    FOREIGN KEY (gym_id, branch_id) REFERENCES branches,
    FOREIGN KEY (gym_id, counted_by) REFERENCES users (gym_id, id)
);
CREATE INDEX cash_reconciliations_date_index
    ON cash_reconciliations (gym_id, branch_id, local_date, sequence_number);
