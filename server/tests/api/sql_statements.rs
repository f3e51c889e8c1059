//! How statements are prepared, in which order they run, and what they lock.

use diesel::dsl::sql;
use diesel::sql_types::BigInt;
use diesel::{ExpressionMethods, QueryDsl};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use frontrack_server::db::connection::connect;
use frontrack_server::db::connection::statement_cache::StatementCacheDsl;
use frontrack_server::db::schema::gyms;
use futures_util::join;

use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn cached_update_is_prepared_once() {
    let gym = TestGym::create().await;
    let mut connection = connect(&gym.server.database.url).await.unwrap();

    for _ in 0..3 {
        let update = diesel::update(gyms::table).set(gyms::name.eq("Forge"));
        update
            .cache_statement()
            .execute(&mut connection)
            .await
            .unwrap();
    }

    let execution_count = sql::<BigInt>(
        "(SELECT generic_plans + custom_plans FROM pg_prepared_statements
          WHERE statement LIKE 'UPDATE%')",
    );
    let query = diesel::select(execution_count);
    assert_eq!(query.get_result::<i64>(&mut connection).await.unwrap(), 3);
}

#[tokio::test(flavor = "multi_thread")]
async fn prepared_statement_runs_after_an_unprepared_one_that_is_joined_before_it() {
    let gym = TestGym::create().await;
    let connection = connect(&gym.server.database.url).await.unwrap();
    let read_name = || {
        gyms::table
            .select(gyms::name)
            .get_result::<String>(&mut &connection)
    };
    read_name().await.unwrap();

    let update = diesel::update(gyms::table).set(gyms::name.eq("Forge"));
    let (row_count, name) = join!(update.execute(&mut &connection), read_name());

    assert_eq!((row_count, name), (Ok(1), Ok("Forge".to_owned())));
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
