//! The member directory that the desk keeps offline.

use diesel_async::SimpleAsyncConnection;

use crate::support::*;

fn build_path(branch_id: &str, previous: &Value) -> String {
    match previous["cursor"].as_str() {
        Some(cursor) => format!("/branches/{branch_id}/directory?limit=3&cursor={cursor}"),
        None => format!("/branches/{branch_id}/directory?limit=3"),
    }
}

/// Fetches the page that follows `previous`, or the first page for `Value::Null`.
async fn fetch_changes(gym: &TestGym, previous: &Value) -> Value {
    let path = build_path(&gym.branch_id, previous);
    gym.admin.get(&path).await.expect_ok()
}

fn list_names(changes: &Value) -> Vec<Value> {
    pluck_field(changes["members"].as_array().unwrap(), "name")
}

#[tokio::test(flavor = "multi_thread")]
async fn first_sync_pages_through_every_member_once() {
    let gym = TestGym::create().await;
    let expected_names = ["A", "B", "C", "D", "E", "F", "G"];
    for name in expected_names {
        gym.create_member(json!({"name": name})).await;
    }

    let mut page = fetch_changes(&gym, &Value::Null).await;
    let mut names = list_names(&page);
    while page["hasMore"] == true {
        page = fetch_changes(&gym, &page).await;
        assert_eq!(page["isReset"], false);
        names.extend(list_names(&page));
    }

    names.sort_by_key(Value::to_string);
    assert_eq!(names, expected_names);
}

#[tokio::test(flavor = "multi_thread")]
async fn sync_without_changes_returns_nothing_and_the_same_cursor() {
    let gym = TestGym::create().await;
    gym.create_member(json!({})).await;
    let first = fetch_changes(&gym, &Value::Null).await;

    let second = fetch_changes(&gym, &first).await;

    let expected = json!({
        "isReset": false, "members": [], "removedIds": [], "cursor": first["cursor"],
        "hasMore": false,
    });
    assert_eq!(second, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn sync_returns_only_the_member_whose_balance_changed() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "Unchanged"})).await;
    let member = gym.create_member_with_plan(json!({})).await;
    let first = fetch_changes(&gym, &Value::Null).await;

    let payment = gym.record_payment(&member, "400", json!({})).await;
    payment.expect_ok();
    let second = fetch_changes(&gym, &first).await;

    let balances = pluck_field(second["members"].as_array().unwrap(), "balance");
    assert_eq!(balances, ["600.00"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn sync_removes_a_deleted_member() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let first = fetch_changes(&gym, &Value::Null).await;

    gym.delete_member(&member).await;
    let second = fetch_changes(&gym, &first).await;

    assert_eq!(second["removedIds"], json!([member["id"]]));
    assert_eq!(second["members"], json!([]));
}

#[tokio::test(flavor = "multi_thread")]
async fn moved_member_leaves_one_directory_and_joins_the_other() {
    let gym = TestGym::create().await;
    let other_branch_id = gym.create_branch("Harbour").await;
    let member = gym.create_member(json!({})).await;
    let first = fetch_changes(&gym, &Value::Null).await;

    gym.update_member(&member, json!({"branchId": other_branch_id}))
        .await;
    let second = fetch_changes(&gym, &first).await;
    let other_path = build_path(&other_branch_id, &Value::Null);
    let other = gym.admin.get(&other_path).await.expect_ok();

    assert_eq!(second["removedIds"], json!([member["id"]]));
    assert_eq!(other["members"][0]["id"], member["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn change_that_commits_after_a_later_one_is_not_missed() {
    let gym = TestGym::create().await;
    let slow_member = gym.create_member(json!({})).await;
    let fast_member = gym.create_member(json!({})).await;
    let mut connection = gym.server.state.get_connection().await.unwrap();
    let slow_id = get_id(&slow_member);
    let slow_write = format!("BEGIN; UPDATE members SET name = 'Slow' WHERE id = '{slow_id}'");
    connection.batch_execute(&slow_write).await.unwrap();
    gym.update_member(&fast_member, json!({"name": "Fast"}))
        .await;
    let first = fetch_changes(&gym, &Value::Null).await;

    connection.batch_execute("COMMIT").await.unwrap();
    let second = fetch_changes(&gym, &first).await;

    assert_eq!(list_names(&first), ["Fast"]);
    assert_eq!(list_names(&second), ["Slow"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_syncs_and_writes_miss_no_member() {
    let gym = TestGym::create().await;
    let sync_until_complete = async || {
        let mut page = Value::Null;
        let mut names = std::collections::HashSet::new();
        for _ in 0..2000 {
            page = fetch_changes(&gym, &page).await;
            names.extend(list_names(&page).iter().map(Value::to_string));
            if names.len() == 20 {
                break;
            }
        }
        names.len()
    };
    let writes = (0..20).map(|index| gym.create_member(json!({"name": format!("M {index}")})));

    let (_, counts) = tokio::join!(
        join_all(writes),
        join_all((0..3).map(|_| sync_until_complete()))
    );

    assert_eq!(counts, [20, 20, 20]);
}

#[tokio::test(flavor = "multi_thread")]
async fn cursor_from_after_a_restored_backup_resets_the_copy() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({"name": "Before"})).await;
    let first = fetch_changes(&gym, &Value::Null).await;
    let mut connection = gym.server.state.get_connection().await.unwrap();
    gym.update_member(&member, json!({"name": "Lost"})).await;
    let lost = fetch_changes(&gym, &first).await;
    let restore = "UPDATE members SET name = 'Before';
        UPDATE directory_entries SET revision = 1;
        DELETE FROM directory_revisions WHERE revision > 1";
    connection.batch_execute(restore).await.unwrap();
    // The restored database reuses the lost revision's number.
    gym.create_member(json!({"name": "After"})).await;

    let changes = fetch_changes(&gym, &lost).await;

    assert_eq!(changes["isReset"], true);
    assert_eq!(list_names(&changes).len(), 2);
    assert!(list_names(&changes).contains(&json!("Before")));
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_get_404_for_the_directory_of_another_branch() {
    let gym = TestGym::create().await;
    let other_branch_id = gym.create_branch("Harbour").await;
    let staff = gym.create_user("staff", &other_branch_id).await;

    let reply = staff.get(&build_path(&gym.branch_id, &Value::Null)).await;

    reply.assert_error(404, "not_found");
}
