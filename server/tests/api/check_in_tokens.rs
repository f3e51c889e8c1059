use crate::support::*;

fn build_token_path(member: &Value) -> String {
    format!("/members/{}/check-in-token", get_id(member))
}

async fn get_token(client: &Client, member: &Value) -> Value {
    client.get(&build_token_path(member)).await.expect_ok()["token"].clone()
}

async fn preview_token(client: &Client, token: &Value) -> Reply {
    let body = json!({"token": token});
    client.post("/check-in-tokens/preview", body).await
}

#[tokio::test(flavor = "multi_thread")]
async fn token_is_stable() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;
    let client = gym.sign_in_as(&member).await;

    let token = get_token(&client, &member).await;

    assert_eq!(get_token(&client, &member).await, token);
}

#[tokio::test(flavor = "multi_thread")]
async fn token_differs_between_members() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({})).await;
    let other = gym.create_member(json!({})).await;

    let token = get_token(&gym.admin, &member).await;

    assert_ne!(get_token(&gym.admin, &other).await, token);
}

#[tokio::test(flavor = "multi_thread")]
async fn member_can_neither_read_nor_reissue_another_members_token() {
    let gym = TestGym::create().await;
    let client = gym.sign_in_as(&gym.create_paid_member(30).await).await;
    let other = gym.create_paid_member(30).await;
    let token = get_token(&gym.admin, &other).await;

    let path = build_token_path(&other);
    client.get(&path).await.assert_error(404, "not_found");
    let reply = client.post(&path, json!({})).await;

    reply.assert_error(404, "not_found");
    assert_eq!(get_token(&gym.admin, &other).await, token);
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_with_a_token_has_the_source_pass() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;
    let token = get_token(&gym.admin, &member).await;

    let reply = gym.check_in(&member, json!({"checkInToken": token})).await;

    assert_eq!(reply.expect_ok()["source"], "pass");
}

#[tokio::test(flavor = "multi_thread")]
async fn reissuing_invalidates_the_old_token() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;
    let client = gym.sign_in_as(&member).await;
    let old_token = get_token(&client, &member).await;

    let reply = client.post(&build_token_path(&member), json!({})).await;

    let new_token = &reply.expect_ok()["token"];
    preview_token(&gym.admin, new_token).await.expect_ok();
    let reply = preview_token(&gym.admin, &old_token).await;
    reply.assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_the_email_invalidates_the_token() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;
    let token = get_token(&gym.admin, &member).await;

    gym.update_member(&member, json!({"email": "meera@example.com"}))
        .await;

    let reply = preview_token(&gym.admin, &token).await;
    reply.assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn token_of_another_gym_is_unknown() {
    let gym = TestGym::create().await;
    let token = get_token(&gym.admin, &gym.create_paid_member(30).await).await;

    let reply = preview_token(&gym.create_other_gym().await.admin, &token).await;

    reply.assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn staff_of_another_branch_admit_the_holder_and_see_only_name_photo_and_status() {
    let gym = TestGym::create().await;
    let member = gym.create_paid_member(30).await;
    let token = get_token(&gym.admin, &member).await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let staff = gym.create_user("staff", &branch_id).await;

    let holder = preview_token(&staff, &token).await.expect_ok();
    let overrides = json!({"branchId": branch_id, "checkInToken": token});
    let body = gym.build_check_in_request(&member, overrides);

    staff.post("/attendance", body).await.expect_ok();
    let expected_visitor = json!({
        "id": member["id"], "name": "Meera Nair", "photoId": null, "status": "active",
        "planPhase": "current",
    });
    assert_eq!(holder, json!({"visitor": expected_visitor, "member": null}));
}

#[tokio::test(flavor = "multi_thread")]
async fn token_admits_only_its_holder() {
    let gym = TestGym::create().await;
    let token = get_token(&gym.admin, &gym.create_paid_member(30).await).await;
    let other = gym.create_paid_member(30).await;

    let reply = gym.check_in(&other, json!({"checkInToken": token})).await;

    reply.assert_error(404, "not_found");
    assert!(gym.admin.list("/attendance/open").await.is_empty());
}
