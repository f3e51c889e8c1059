use super::support::*;

/// Copies the gym's one member and their one membership 1,000 times.
const COPY_MEMBER_SQL: &str = "
    WITH copies AS (
        INSERT INTO members (gym_id, id, branch_id, name, search_name, phone, joined_on,
            created_by, created_at)
        SELECT gym_id, gen_random_uuid(), branch_id, name, search_name, phone, joined_on,
            created_by, created_at
        FROM members, generate_series(1, 1000) RETURNING id
    )
    INSERT INTO memberships
    SELECT (jsonb_populate_record(memberships,
        jsonb_build_object('id', gen_random_uuid(), 'member_id', copies.id))).*
    FROM memberships, copies;
    ANALYZE";

/// Makes each statement that writes a member's row, membership or event advance `write_count`.
const COUNT_WRITES_SQL: &str = "
    CREATE SEQUENCE write_count;
    CREATE FUNCTION count_write() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN PERFORM nextval('write_count'); RETURN NULL; END $$;
    CREATE TRIGGER count_write AFTER UPDATE ON members EXECUTE FUNCTION count_write();
    CREATE TRIGGER count_write AFTER UPDATE ON memberships EXECUTE FUNCTION count_write();
    CREATE TRIGGER count_write AFTER INSERT ON membership_events EXECUTE FUNCTION count_write()";

async fn extend_for_closure(fixture: &Fixture, first_date: &str, last_date: &str) -> Value {
    let overrides = json!({"startDate": first_date, "endDate": last_date, "extendsPlans": true});
    fixture.gym.close_branch(overrides).await.expect_ok()
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_across_a_renewal_is_given_back_once() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;

    extend_for_closure(&fixture, "2027-02-08", "2027-02-12").await;

    assert_eq!(
        fixture.get_membership(&current).await["endDate"],
        "2027-02-14"
    );
    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-02-15", "2027-03-14"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_does_not_give_back_frozen_days() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .freeze_membership(&membership, "2027-01-15", 7)
        .await
        .expect_ok();

    extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-19");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_after_the_end_date_extends_nothing() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;

    extend_for_closure(&fixture, "2027-02-10", "2027-02-12").await;

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_keeps_the_balance_and_moves_the_due_date_of_a_renewal() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    fixture.sell_plan(json!({})).await;
    fixture
        .add_adjustment("joining_fee", "50")
        .await
        .expect_ok();
    let payment = fixture.record_payment("1300").await;
    fixture.refund_payment(&payment, "100").await.expect_ok();

    extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;

    assert_eq!(fixture.get_balance().await, "850.00");
    assert_eq!(fixture.get_member_field("dueSince").await, "2027-02-15");
}

#[tokio::test(flavor = "multi_thread")]
async fn closure_extends_1001_members_with_three_writes_per_500() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    fixture.gym.server.execute_sql(COPY_MEMBER_SQL).await;
    fixture.gym.server.execute_sql(COUNT_WRITES_SQL).await;

    extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;

    let server = &fixture.gym.server;
    let extended_count = "SELECT count(*) FROM members WHERE end_date = '2027-02-14'";
    assert_eq!(server.query_text(extended_count).await, "1001");
    let write_count = "SELECT last_value FROM write_count";
    assert_eq!(server.query_text(write_count).await, "9");
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_before_the_closure_restores_a_membership_and_its_renewal() {
    let fixture = Fixture::create().await;
    let current = fixture.sell_plan(json!({})).await;
    let renewal = fixture.sell_plan(json!({})).await;
    let closure = extend_for_closure(&fixture, "2027-02-08", "2027-02-12").await;

    fixture.gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(
        fixture.get_membership(&current).await["endDate"],
        "2027-02-09"
    );
    assert_eq!(
        fixture.get_dates(&renewal).await,
        json!(["2027-02-10", "2027-03-09"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_twice_during_the_closure_keeps_the_days_that_were_closed() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let closure = extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;
    fixture.gym.set_date("2027-01-22");

    fixture.gym.reopen_closure(&closure).await.expect_ok();
    fixture.gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-11");
    assert_eq!(fixture.count_audit_entries("branch_reopened").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_takes_back_no_day_that_was_frozen_when_the_closure_was_saved() {
    let fixture = Fixture::create().await;
    let membership = fixture.sell_plan(json!({})).await;
    fixture
        .freeze_membership(&membership, "2027-01-21", 2)
        .await
        .expect_ok();
    let closure = extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;
    fixture.unfreeze_membership(&membership).await.expect_ok();

    fixture.gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_leaves_a_membership_sold_after_the_closure() {
    let fixture = Fixture::create().await;
    let closure = extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;
    fixture.sell_plan(json!({})).await;

    fixture.gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}

#[tokio::test(flavor = "multi_thread")]
async fn reopening_takes_back_an_extension_from_before_its_migration() {
    let fixture = Fixture::create().await;
    fixture.sell_plan(json!({})).await;
    let closure = extend_for_closure(&fixture, "2027-01-20", "2027-01-24").await;
    for sql in [
        include_str!("../../../migrations/2027-01-10-000016_reopen_closures/down.sql"),
        include_str!("../../../migrations/2027-01-10-000016_reopen_closures/up.sql"),
    ] {
        fixture.gym.server.execute_sql(sql).await;
    }

    fixture.gym.reopen_closure(&closure).await.expect_ok();

    assert_eq!(fixture.get_member_field("endDate").await, "2027-02-09");
}
