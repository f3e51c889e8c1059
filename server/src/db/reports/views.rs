//! The views that reports read. `diesel print-schema` lists only tables.

diesel::table! {
    report_figures (gym_id, scope_id, metric, grain, local_date, key) {
        gym_id -> Uuid,
        scope_id -> Uuid,
        metric -> Text,
        grain -> Text,
        local_date -> Date,
        key -> Text,
        count -> Int8,
        amount -> Numeric,
    }
}

diesel::table! {
    revenue_entries (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        payment_id -> Uuid,
        branch_id -> Uuid,
        local_date -> Date,
        occurred_at -> Timestamptz,
        amount -> Numeric,
        method -> Text,
        tax_rate -> Nullable<Numeric>,
        external_ref -> Nullable<Text>,
        note -> Nullable<Text>,
        collected_by -> Uuid,
        collector_name -> Text,
        member_name -> Text,
        branch_name -> Text,
        receipt_no -> Nullable<Text>,
        plan_name -> Nullable<Text>,
    }
}
