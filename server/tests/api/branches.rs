use crate::support::*;

#[tokio::test(flavor = "multi_thread")]
async fn renaming_a_branch_is_audited() {
    let gym = TestGym::create().await;

    let branch = gym.rename_branch("Harbour").await.expect_ok();

    assert_eq!(branch["name"], "Harbour");
    let expected = json!([["branch_renamed", "Harbour", "Riverside", "Harbour"]]);
    assert_eq!(gym.list_audit_changes("settings").await, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn branch_cannot_take_the_name_of_another() {
    let gym = TestGym::create().await;
    gym.create_branch("Hillcrest").await;

    gym.rename_branch("hillcrest")
        .await
        .assert_invalid_field("name");

    let expected = json!([["branch_added", "Hillcrest", null, null]]);
    assert_eq!(gym.list_audit_changes("settings").await, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn create_branch_rejects_a_name_in_use() {
    let gym = TestGym::create().await;

    let reply = gym
        .admin
        .post("/branches", json!({"name": "riverside"}))
        .await;

    reply.assert_invalid_field("name");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_get_only_their_own_branches() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let staff = gym.create_user("staff", &branch_id).await;

    let me = staff.get("/me").await.expect_ok();

    assert_eq!(
        me["branches"],
        json!([{"id": branch_id, "name": "Hillcrest"}])
    );
}
