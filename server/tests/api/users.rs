use frontrack_server::domain::live_events::Change;

use crate::support::*;

const EMAIL: &str = "sam@example.com";

async fn create_gym_with_staff() -> (TestGym, Value) {
    let gym = TestGym::create().await;
    let user = gym.invite_user(EMAIL, json!({})).await.expect_ok();
    (gym, user)
}

async fn get_me(client: &Client) -> Value {
    client.get("/me").await.expect_ok()
}

async fn switch_gym(client: &Client, gym_id: &Value) -> Client {
    let reply = client
        .post("/auth/switch-gym", json!({"gymId": gym_id}))
        .await;
    client.with_token(&reply.expect_ok()["accessToken"])
}

#[tokio::test(flavor = "multi_thread")]
async fn inviting_an_address_twice_is_refused_whatever_its_case() {
    let (gym, _) = create_gym_with_staff().await;

    let reply = gym
        .invite_user(" SAM@example.com ", json!({"role": "admin"}))
        .await;

    reply.assert_error(409, "user_already_exists");
    assert_eq!(
        pluck_field(&gym.admin.list("/users").await, "role"),
        ["admin", "staff"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn invited_member_keeps_their_profile() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({"email": EMAIL})).await;

    gym.invite_user(EMAIL, json!({})).await.expect_ok();

    let me = get_me(&gym.server.sign_in(EMAIL).await).await;
    assert_eq!(me["role"], "staff");
    assert_eq!(me["members"][0]["id"], member["id"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn deactivated_users_next_request_and_refresh_both_fail() {
    let (gym, user) = create_gym_with_staff().await;
    let tokens = gym.server.fetch_tokens(EMAIL).await;
    let staff = gym.server.anonymous.with_token(&tokens["accessToken"]);
    get_me(&staff).await;

    gym.update_user(&user, json!({"active": false}))
        .await
        .expect_ok();

    staff.get("/me").await.assert_error(401, "unauthenticated");
    let refresh = gym.server.anonymous.post("/auth/refresh", tokens).await;
    refresh.assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn reactivated_user_must_sign_in_again() {
    let (gym, user) = create_gym_with_staff().await;
    let old_session = gym.server.sign_in(EMAIL).await;
    gym.update_user(&user, json!({"active": false}))
        .await
        .expect_ok();

    gym.update_user(&user, json!({"active": true}))
        .await
        .expect_ok();

    old_session
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
    assert_eq!(
        get_me(&gym.server.sign_in(EMAIL).await).await["id"],
        user["id"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn deactivation_leaves_the_accounts_other_gym_alone() {
    let (gym, user) = create_gym_with_staff().await;
    let other_gym = gym.create_other_gym().await;
    other_gym.invite_user(EMAIL, json!({})).await.expect_ok();
    let other_gym_id = &get_me(&other_gym.admin).await["gym"]["id"];
    let other_session = switch_gym(&gym.server.sign_in(EMAIL).await, other_gym_id).await;

    gym.update_user(&user, json!({"active": false}))
        .await
        .expect_ok();

    let me = get_me(&other_session).await;
    assert_eq!(me["gym"]["name"], "Other Gym");
    assert_eq!(me["gymUsers"].as_array().unwrap().len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn switching_to_a_gym_that_deactivated_the_user_is_refused() {
    let (gym, _) = create_gym_with_staff().await;
    let other_gym = gym.create_other_gym().await;
    let other_user = other_gym.invite_user(EMAIL, json!({})).await.expect_ok();
    other_gym
        .update_user(&other_user, json!({"active": false}))
        .await
        .expect_ok();
    let body = json!({"gymId": get_me(&other_gym.admin).await["gym"]["id"]});

    let reply = gym
        .server
        .sign_in(EMAIL)
        .await
        .post("/auth/switch-gym", body)
        .await;

    reply.assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn switching_without_a_gym_id_selects_the_owner_awaiting_setup() {
    let (gym, _) = create_gym_with_staff().await;
    gym.set_date("2027-01-11");
    gym.server.create_owner(EMAIL).await;

    let owner = switch_gym(&gym.server.sign_in(EMAIL).await, &Value::Null).await;

    let me = get_me(&owner).await;
    assert_eq!((&me["role"], &me["gym"]), (&json!("admin"), &Value::Null));
}

#[tokio::test(flavor = "multi_thread")]
async fn role_change_applies_to_the_next_request() {
    let (gym, user) = create_gym_with_staff().await;
    let client = gym.server.sign_in(EMAIL).await;

    gym.update_user(&user, json!({"role": "trainer"}))
        .await
        .expect_ok();

    client.get("/members").await.assert_error(403, "forbidden");
}

#[tokio::test(flavor = "multi_thread")]
async fn branch_change_applies_to_the_next_request() {
    let (gym, user) = create_gym_with_staff().await;
    let client = gym.server.sign_in(EMAIL).await;
    let member = gym.create_member(json!({})).await;
    let branch_id = gym.create_branch("Hillcrest").await;

    gym.update_user(&user, json!({"branchIds": [branch_id]}))
        .await
        .expect_ok();

    let reply = client.get(&format!("/members/{}", get_id(&member))).await;
    reply.assert_error(404, "not_found");
}

#[tokio::test(flavor = "multi_thread")]
async fn update_publishes_an_access_change() {
    let (gym, user) = create_gym_with_staff().await;
    let mut events = gym.server.state.committed_events.subscribe();

    gym.update_user(&user, json!({"active": false}))
        .await
        .expect_ok();

    let user_id = serde_json::from_value(user["id"].clone()).unwrap();
    assert_eq!(
        events.try_recv().unwrap().change,
        Change::Access { user_id }
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn last_active_admin_cannot_be_deactivated_or_demoted() {
    let gym = TestGym::create().await;
    let owner = get_me(&gym.admin).await;

    for body in [
        json!({"active": false}),
        json!({"role": "staff", "branchIds": [gym.branch_id]}),
    ] {
        gym.update_user(&owner, body)
            .await
            .assert_error(409, "last_admin");
    }

    assert_eq!(get_me(&gym.admin).await["role"], "admin");
}

#[tokio::test(flavor = "multi_thread")]
async fn admins_who_deactivate_themselves_at_once_leave_one_active() {
    let gym = TestGym::create().await;
    let mut admins = vec![gym.admin.clone()];
    for _ in 0..4 {
        admins.push(gym.create_user("admin", &gym.branch_id).await);
    }
    let users = join_all(admins.iter().map(get_me)).await;

    let replies = join_all(admins.iter().zip(&users).map(async |(admin, user)| {
        let path = format!("/users/{}", get_id(user));
        admin.patch(&path, json!({"active": false})).await.status
    }))
    .await;

    let mut statuses = replies;
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 200, 200, 200, 409]);
}

#[tokio::test(flavor = "multi_thread")]
async fn demoting_an_admin_requires_branches() {
    let gym = TestGym::create().await;
    let admin = gym
        .invite_user(EMAIL, json!({"role": "admin"}))
        .await
        .expect_ok();

    let reply = gym.update_user(&admin, json!({"role": "staff"})).await;

    reply.assert_invalid_field("branchIds");
}

#[tokio::test(flavor = "multi_thread")]
async fn former_employee_can_stay_a_member() {
    let (gym, user) = create_gym_with_staff().await;
    gym.create_member(json!({"email": EMAIL})).await;
    let client = gym.server.sign_in(EMAIL).await;

    gym.update_user(&user, json!({"role": "member"}))
        .await
        .expect_ok();

    assert_eq!(get_me(&client).await["role"], "member");
    assert_eq!(gym.admin.list("/users").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn role_member_requires_a_member_profile() {
    let (gym, user) = create_gym_with_staff().await;

    let reply = gym.update_user(&user, json!({"role": "member"})).await;

    reply.assert_invalid_field("role");
}

#[tokio::test(flavor = "multi_thread")]
async fn each_change_is_audited_with_its_old_and_new_value() {
    let (gym, user) = create_gym_with_staff().await;
    let branch_ids = [gym.create_branch("Hillcrest").await, gym.branch_id.clone()];
    let body = json!({"name": "Jo", "role": "trainer", "branchIds": branch_ids, "active": false});

    gym.update_user(&user, body.clone()).await.expect_ok();
    gym.update_user(&user, body).await.expect_ok();

    let expected = json!([
        ["user_invited", "Sam", null, "staff"],
        ["user_renamed", "Jo", "Sam", "Jo"],
        ["user_role_changed", "Jo", "staff", "trainer"],
        [
            "user_branches_changed",
            "Jo",
            "Riverside",
            "Riverside, Hillcrest"
        ],
        ["user_deactivated", "Jo", null, null],
    ]);
    assert_eq!(gym.list_audit_changes("staff").await, expected);
}
