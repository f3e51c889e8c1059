//! How statements are prepared and what they lock.

use diesel::dsl::sql;
use diesel::sql_types::BigInt;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use frontrack_server::db::connection::connect;
use frontrack_server::db::receipts::allocate_receipt_number;
use frontrack_server::db::schema::gyms;

use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn cached_update_is_prepared_once() {
    let gym = TestGym::create().await;
    let mut connection = connect(&gym.server.database.url).await.unwrap();
    let gym_ids = diesel::QueryDsl::select(gyms::table, gyms::id);
    let gym_id = gym_ids.get_result(&mut connection).await.unwrap();

    for _ in 0..3 {
        allocate_receipt_number(&connection, gym_id).await.unwrap();
    }

    let execution_count = sql::<BigInt>(
        "(SELECT generic_plans + custom_plans FROM pg_prepared_statements
          WHERE statement LIKE 'UPDATE%')",
    );
    let query = diesel::select(execution_count);
    assert_eq!(query.get_result::<i64>(&mut connection).await.unwrap(), 3);
}

#[tokio::test(flavor = "multi_thread")]
async fn uncommitted_bulk_insert_of_members_does_not_block_a_new_member() {
    let gym = TestGym::create().await;
    gym.create_member(json!({})).await;
    let mut connection = connect(&gym.server.database.url).await.unwrap();
    let bulk_insert = "BEGIN;
        INSERT INTO members (gym_id, id, branch_id, name, search_name, phone, joined_on, created_by,
            created_at)
        SELECT gym_id, gen_random_uuid(), branch_id, name, search_name, phone, joined_on,
            created_by, created_at
        FROM members, generate_series(1, 2)";
    connection.batch_execute(bulk_insert).await.unwrap();

    gym.create_member(json!({})).await;
    connection.batch_execute("COMMIT").await.unwrap();

    let totals = gym.admin.get("/members/totals").await.expect_ok();
    assert_eq!(totals["totalCount"], 4);
}
