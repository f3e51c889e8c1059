// @generated automatically by Diesel CLI.

diesel::table! {
    accounts (id) {
        id -> Uuid,
        email -> Text,
        code_hash -> Nullable<Bytea>,
        code_expires_at -> Nullable<Timestamptz>,
        failure_count -> Int4,
        locked_until -> Nullable<Timestamptz>,
        sent_code_count -> Int4,
    }
}

diesel::table! {
    adjustments (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        branch_id -> Uuid,
        membership_id -> Nullable<Uuid>,
        kind -> Text,
        amount -> Numeric,
        reason -> Text,
        local_date -> Date,
        created_by -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    attendance (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        branch_id -> Uuid,
        membership_id -> Nullable<Uuid>,
        source -> Text,
        check_in -> Timestamptz,
        check_out -> Nullable<Timestamptz>,
        auto_close_at -> Timestamptz,
        local_date -> Date,
        local_hour -> Int2,
        is_flagged -> Bool,
        override_reason -> Nullable<Text>,
        recorded_by -> Nullable<Uuid>,
        created_at -> Timestamptz,
        undone_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    audit_entries (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        user_id -> Uuid,
        action -> Text,
        member_id -> Nullable<Uuid>,
        subject -> Nullable<Text>,
        amount -> Nullable<Numeric>,
        reason -> Nullable<Text>,
        created_at -> Timestamptz,
        old_value -> Nullable<Text>,
        new_value -> Nullable<Text>,
    }
}

diesel::table! {
    backups (created_at) {
        created_at -> Timestamptz,
    }
}

diesel::table! {
    batches (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        branch_id -> Uuid,
        name -> Text,
        trainer_id -> Uuid,
        weekdays -> Array<Nullable<Int4>>,
        start_time -> Time,
        duration_min -> Int4,
        capacity -> Int4,
        room -> Nullable<Text>,
        end_date -> Nullable<Date>,
        generated_through -> Date,
    }
}

diesel::table! {
    bookings (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        slot_id -> Uuid,
        member_id -> Uuid,
        local_date -> Date,
        state -> Text,
        sequence_number -> Int8,
        is_late_cancellation -> Bool,
        attendance_id -> Nullable<Uuid>,
        created_by -> Uuid,
        created_at -> Timestamptz,
        booked_at -> Nullable<Timestamptz>,
        cancelled_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    branch_closures (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        branch_id -> Uuid,
        start_date -> Date,
        end_date -> Date,
        reason -> Text,
        extends_plans -> Bool,
        created_by -> Uuid,
        created_at -> Timestamptz,
        reopened_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    branches (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        name -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    cash_reconciliations (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        branch_id -> Uuid,
        local_date -> Date,
        sequence_number -> Int8,
        opening_cash -> Numeric,
        expected_cash -> Numeric,
        counted_cash -> Numeric,
        revenue -> Numeric,
        entry_ids -> Array<Nullable<Uuid>>,
        note -> Nullable<Text>,
        counted_by -> Uuid,
        counted_at -> Timestamptz,
    }
}

diesel::table! {
    check_in_tokens (gym_id, member_id) {
        gym_id -> Uuid,
        member_id -> Uuid,
        token -> Text,
    }
}

diesel::table! {
    devices (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        branch_id -> Uuid,
        name -> Text,
        direction -> Text,
        serial_number -> Nullable<Text>,
        key_hash -> Nullable<Bytea>,
        pinned_address -> Nullable<Text>,
        pending_address -> Nullable<Text>,
        utc_offset_seconds -> Nullable<Int4>,
        announced_offset_seconds -> Nullable<Int4>,
        fault -> Nullable<Text>,
        last_seen_at -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
        removed_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    directory_entries (gym_id, branch_id, member_id) {
        gym_id -> Uuid,
        branch_id -> Uuid,
        member_id -> Uuid,
        revision -> Nullable<Int8>,
    }
}

diesel::table! {
    directory_revisions (gym_id, branch_id, revision) {
        gym_id -> Uuid,
        branch_id -> Uuid,
        revision -> Int8,
        token -> Uuid,
    }
}

diesel::table! {
    freezes (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        membership_id -> Uuid,
        start_date -> Date,
        end_date -> Date,
        created_by -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    gyms (id) {
        id -> Uuid,
        name -> Text,
        currency -> Text,
        timezone -> Text,
        country_code -> Text,
        address -> Nullable<Text>,
        tax_id -> Nullable<Text>,
        tax_rate -> Nullable<Numeric>,
        receipt_prefix -> Text,
        reminder_lead_days -> Int4,
        cancel_cutoff_hours -> Int4,
        auto_check_out_hours -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    idempotency_keys (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        request_hash -> Bytea,
        result_id -> Uuid,
    }
}

diesel::table! {
    job_runs (gym_id, job_name) {
        gym_id -> Uuid,
        job_name -> Text,
        local_date -> Date,
    }
}

diesel::table! {
    mail_outbox (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        notification_id -> Nullable<Uuid>,
        invited_user_id -> Nullable<Uuid>,
        attempt_count -> Int4,
        next_attempt_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    member_photos (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        jpeg -> Bytea,
    }
}

diesel::table! {
    member_totals (gym_id, branch_id, status, is_bulk) {
        gym_id -> Uuid,
        branch_id -> Uuid,
        status -> Text,
        member_count -> Int4,
        debtor_count -> Int4,
        due_amount -> Numeric,
        is_bulk -> Bool,
    }
}

diesel::table! {
    members (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        branch_id -> Uuid,
        user_id -> Nullable<Uuid>,
        name -> Text,
        search_name -> Text,
        phone -> Text,
        email -> Nullable<Text>,
        gender -> Nullable<Text>,
        birth_date -> Nullable<Date>,
        emergency_contact -> Nullable<Text>,
        biometric_id -> Nullable<Text>,
        photo_id -> Nullable<Uuid>,
        joined_on -> Date,
        created_by -> Uuid,
        created_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
        status -> Text,
        plan_phase -> Text,
        plan_name -> Nullable<Text>,
        start_date -> Nullable<Date>,
        end_date -> Nullable<Date>,
        sessions_left -> Nullable<Int4>,
        frozen_until -> Nullable<Date>,
        balance -> Numeric,
        due_since -> Nullable<Date>,
        summary_expires_on -> Nullable<Date>,
        released_biometric_id -> Nullable<Text>,
        imported_on -> Nullable<Date>,
        erased_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    membership_events (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        membership_id -> Uuid,
        kind -> Text,
        first_date -> Nullable<Date>,
        last_date -> Nullable<Date>,
        credit_amount -> Nullable<Numeric>,
        reason -> Nullable<Text>,
        created_by -> Uuid,
        created_at -> Timestamptz,
        closure_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    membership_outcomes (gym_id, membership_id) {
        gym_id -> Uuid,
        membership_id -> Uuid,
        branch_id -> Uuid,
        renewed_on -> Nullable<Date>,
        covered_from -> Date,
        ended_on -> Date,
        outcome -> Nullable<Text>,
    }
}

diesel::table! {
    memberships (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        branch_id -> Uuid,
        plan_id -> Uuid,
        plan_name -> Text,
        plan_type -> Text,
        duration_value -> Int4,
        max_bookings_per_week -> Nullable<Int4>,
        start_date -> Date,
        end_date -> Date,
        sessions_left -> Nullable<Int4>,
        price -> Numeric,
        discount -> Numeric,
        sold_on -> Date,
        created_by -> Uuid,
        created_at -> Timestamptz,
        cancelled_at -> Nullable<Timestamptz>,
        is_imported -> Bool,
        cancelled_on -> Nullable<Date>,
    }
}

diesel::table! {
    notification_preferences (gym_id, user_id) {
        gym_id -> Uuid,
        user_id -> Uuid,
        due_emails -> Bool,
        renewal_emails -> Bool,
        class_emails -> Bool,
        expiry_alerts -> Bool,
        class_alerts -> Bool,
    }
}

diesel::table! {
    notifications (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        member_id -> Nullable<Uuid>,
        kind -> Text,
        title -> Text,
        body -> Text,
        slot_id -> Nullable<Uuid>,
        slot_date -> Nullable<Date>,
        channel -> Text,
        created_at -> Timestamptz,
        read_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    passkey_ceremonies (id) {
        id -> Uuid,
        account_id -> Nullable<Uuid>,
        state -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    passkeys (id) {
        id -> Uuid,
        account_id -> Uuid,
        credential_id_hash -> Bytea,
        credential -> Text,
        name -> Text,
        created_at -> Timestamptz,
        last_used_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    payments (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        member_id -> Uuid,
        branch_id -> Uuid,
        membership_id -> Nullable<Uuid>,
        amount -> Numeric,
        refunded_amount -> Numeric,
        tax_rate -> Nullable<Numeric>,
        method -> Text,
        status -> Text,
        external_ref -> Nullable<Text>,
        note -> Nullable<Text>,
        collected_by -> Uuid,
        paid_at -> Timestamptz,
        local_date -> Date,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    plans (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        name -> Text,
        plan_type -> Text,
        duration_value -> Int4,
        price -> Numeric,
        max_bookings_per_week -> Nullable<Int4>,
        active -> Bool,
    }
}

diesel::table! {
    punches (gym_id, device_id, biometric_id, device_time) {
        gym_id -> Uuid,
        device_id -> Uuid,
        biometric_id -> Text,
        device_time -> Timestamp,
        punched_at -> Timestamptz,
        branch_id -> Uuid,
        direction -> Text,
        status -> Text,
        member_id -> Nullable<Uuid>,
        received_at -> Timestamptz,
    }
}

diesel::table! {
    receipt_counters (gym_id) {
        gym_id -> Uuid,
        next_number -> Int8,
    }
}

diesel::table! {
    receipts (gym_id, payment_id) {
        gym_id -> Uuid,
        payment_id -> Uuid,
        receipt_no -> Text,
        gym_name -> Text,
        gym_address -> Nullable<Text>,
        gym_tax_id -> Nullable<Text>,
        branch_name -> Text,
        member_name -> Text,
        collector_name -> Text,
        plan_name -> Nullable<Text>,
        start_date -> Nullable<Date>,
        end_date -> Nullable<Date>,
        balance -> Numeric,
    }
}

diesel::table! {
    refunds (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        payment_id -> Uuid,
        branch_id -> Uuid,
        amount -> Numeric,
        reason -> Text,
        refunded_by -> Uuid,
        refunded_at -> Timestamptz,
        local_date -> Date,
        replacement_payment_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    reminders (gym_id, member_id, kind, local_date) {
        gym_id -> Uuid,
        member_id -> Uuid,
        kind -> Text,
        local_date -> Date,
        end_date -> Nullable<Date>,
        notification_id -> Uuid,
        sent_at -> Timestamptz,
    }
}

diesel::table! {
    report_changes (gym_id, metric, id) {
        gym_id -> Uuid,
        branch_id -> Uuid,
        local_date -> Date,
        metric -> Text,
        key -> Text,
        count -> Int8,
        amount -> Numeric,
        id -> Int8,
    }
}

diesel::table! {
    report_totals (gym_id, scope_id, metric, grain, local_date, key) {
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
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        used_generation -> Int4,
        used_token_hash -> Nullable<Bytea>,
        created_at -> Timestamptz,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    slots (gym_id, id) {
        gym_id -> Uuid,
        id -> Uuid,
        batch_id -> Uuid,
        branch_id -> Uuid,
        name -> Text,
        trainer_id -> Uuid,
        room -> Nullable<Text>,
        local_date -> Date,
        starts_at -> Timestamptz,
        ends_at -> Timestamptz,
        capacity -> Int4,
        has_substitute -> Bool,
        has_own_capacity -> Bool,
        booked_count -> Int4,
        waitlist_count -> Int4,
        attended_count -> Int4,
        no_show_count -> Int4,
        cancelled_at -> Nullable<Timestamptz>,
        cancellation_reason -> Nullable<Text>,
        is_replaced -> Bool,
    }
}

diesel::table! {
    unmatched_punches (gym_id, branch_id, biometric_id) {
        gym_id -> Uuid,
        branch_id -> Uuid,
        biometric_id -> Text,
        punch_count -> Int4,
        last_punched_at -> Timestamptz,
        is_ignored -> Bool,
    }
}

diesel::table! {
    unreadable_punches (gym_id, device_id, line) {
        gym_id -> Uuid,
        device_id -> Uuid,
        line -> Text,
        received_at -> Timestamptz,
    }
}

diesel::table! {
    user_branches (user_id, branch_id) {
        gym_id -> Uuid,
        user_id -> Uuid,
        branch_id -> Uuid,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        gym_id -> Nullable<Uuid>,
        account_id -> Uuid,
        name -> Text,
        role -> Text,
        active -> Bool,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    visitor_lookups (gym_id, member_id, user_id) {
        gym_id -> Uuid,
        member_id -> Uuid,
        user_id -> Uuid,
        looked_up_at -> Timestamptz,
    }
}

diesel::joinable!(branches -> gyms (gym_id));
diesel::joinable!(job_runs -> gyms (gym_id));
diesel::joinable!(passkey_ceremonies -> accounts (account_id));
diesel::joinable!(passkeys -> accounts (account_id));
diesel::joinable!(plans -> gyms (gym_id));
diesel::joinable!(receipt_counters -> gyms (gym_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(users -> accounts (account_id));
diesel::joinable!(users -> gyms (gym_id));

diesel::allow_tables_to_appear_in_same_query!(
    accounts,
    adjustments,
    attendance,
    audit_entries,
    backups,
    batches,
    bookings,
    branch_closures,
    branches,
    cash_reconciliations,
    check_in_tokens,
    devices,
    directory_entries,
    directory_revisions,
    freezes,
    gyms,
    idempotency_keys,
    job_runs,
    mail_outbox,
    member_photos,
    member_totals,
    members,
    membership_events,
    membership_outcomes,
    memberships,
    notification_preferences,
    notifications,
    passkey_ceremonies,
    passkeys,
    payments,
    plans,
    punches,
    receipt_counters,
    receipts,
    refunds,
    reminders,
    report_changes,
    report_totals,
    sessions,
    slots,
    unmatched_punches,
    unreadable_punches,
    user_branches,
    users,
    visitor_lookups,
);
