use crate::support::*;

async fn sell_with_discount(gym: &TestGym, member_name: &str) -> Value {
    let member = gym.create_member(json!({"name": member_name})).await;
    let plan = gym.create_plan(json!({})).await;
    gym.sell_plan(&member, &plan, json!({"discount": "100"}))
        .await
        .expect_ok();
    member
}

async fn list_field(gym: &TestGym, query: &str, field: &str) -> Vec<Value> {
    pluck_field(
        &gym.admin
            .list_all_pages(&format!("/audit-entries?{query}"))
            .await,
        field,
    )
}

#[tokio::test(flavor = "multi_thread")]
async fn entry_says_who_did_what_to_whom_and_when() {
    let gym = TestGym::create().await;
    sell_with_discount(&gym, "Meera").await;

    let entry = gym.admin.list("/audit-entries").await.remove(0);

    let expected = json!({
        "action": "discount_given", "userName": "Nadia", "memberName": "Meera",
        "subject": "Monthly", "amount": "100.00", "createdAt": "2027-01-10T04:30:00Z",
    });
    assert_eq!(merge_json(entry.clone(), expected), entry);
}

#[tokio::test(flavor = "multi_thread")]
async fn pages_hold_entries_of_the_same_instant_once_each_newest_first() {
    let gym = TestGym::create().await;
    for name in ["A", "B", "C", "D", "E"] {
        gym.create_branch(name).await;
    }

    assert_eq!(
        list_field(&gym, "limit=2", "subject").await,
        ["E", "D", "C", "B", "A"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn category_filter_leaves_out_other_actions() {
    let gym = TestGym::create().await;
    sell_with_discount(&gym, "Meera").await;
    gym.create_branch("Hillcrest").await;

    assert_eq!(
        list_field(&gym, "category=money", "action").await,
        ["discount_given"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn member_filter_leaves_out_other_members() {
    let gym = TestGym::create().await;
    let member = sell_with_discount(&gym, "Meera").await;
    sell_with_discount(&gym, "Arun").await;

    let query = format!("memberId={}", get_id(&member));
    assert_eq!(list_field(&gym, &query, "memberName").await, ["Meera"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn user_filter_leaves_out_other_users() {
    let gym = TestGym::create().await;
    let admin = gym.create_user("admin", &gym.branch_id).await;
    admin
        .post("/branches", json!({"name": "Hillcrest"}))
        .await
        .expect_ok();

    let query = format!("userId={}", get_id(&admin.get("/me").await.expect_ok()));
    assert_eq!(list_field(&gym, &query, "action").await, ["branch_added"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn date_filter_includes_both_ends_in_the_gyms_time_zone() {
    let gym = TestGym::create().await;
    for time in ["10T23:59", "11T00:00", "12T23:59", "13T00:00"] {
        gym.server.set_time(&format!("2027-01-{time}:00+05:30"));
        gym.create_branch(time).await;
    }

    let subjects = list_field(&gym, "from=2027-01-11&to=2027-01-12", "subject").await;

    assert_eq!(subjects, ["12T23:59", "11T00:00"]);
}
