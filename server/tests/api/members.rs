use crate::support::*;

const PARENT_EMAIL: &str = "meera@example.com";

#[tokio::test(flavor = "multi_thread")]
async fn create_member_stores_the_phone_in_e164() {
    let gym = TestGym::create().await;

    let member = gym.create_member(json!({"phone": "98765 43210"})).await;

    assert_eq!(member["phone"], "+919876543210");
}

#[tokio::test(flavor = "multi_thread")]
async fn create_member_keeps_markup_in_the_name() {
    let gym = TestGym::create().await;

    let member = gym
        .create_member(json!({"name": "<b>O'Neil & Söhne</b>"}))
        .await;

    assert_eq!(
        gym.get_member(&member).await["name"],
        "<b>O'Neil & Söhne</b>"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn create_member_names_the_invalid_field_and_saves_nothing() {
    let gym = TestGym::create().await;

    for (field, value) in [
        ("name", " "),
        ("name", "a\0b"),
        ("phone", "12345"),
        ("email", "meera@"),
        ("birthDate", "2027-01-11"),
        ("birthDate", "0001-01-01"),
    ] {
        let body = gym.build_member_request(json!({field: value}));
        gym.admin
            .post("/members", body)
            .await
            .assert_invalid_field(field);
    }

    assert!(gym.admin.list("/members").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn create_member_saves_a_repeated_request_once() {
    let gym = TestGym::create().await;
    let overrides = json!({"id": generate_id()});

    gym.create_member(overrides.clone()).await;
    gym.create_member(overrides).await;

    assert_eq!(gym.admin.list("/members").await.len(), 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn biometric_id_is_unique_within_a_branch() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"biometricId": "42"})).await;

    let body = gym.build_member_request(json!({"biometricId": "42"}));

    gym.admin
        .post("/members", body)
        .await
        .assert_invalid_field("biometricId");
}

#[tokio::test(flavor = "multi_thread")]
async fn biometric_id_may_repeat_in_another_branch() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    gym.create_member(json!({"biometricId": "42"})).await;

    let member = gym
        .create_member(json!({"biometricId": "42", "branchId": branch_id}))
        .await;

    assert_eq!(member["biometricId"], "42");
}

#[tokio::test(flavor = "multi_thread")]
async fn members_sharing_an_email_share_one_sign_in() {
    let gym = TestGym::create().await;
    for name in ["Meera", "Aarav", "Diya"] {
        gym.create_member(json!({"name": name, "email": PARENT_EMAIL}))
            .await;
    }

    let me = gym
        .server
        .sign_in(PARENT_EMAIL)
        .await
        .get("/me")
        .await
        .expect_ok();

    assert_eq!(me["role"], "member");
    assert_eq!(me["members"].as_array().unwrap().len(), 3);
}

#[tokio::test(flavor = "multi_thread")]
async fn changing_the_email_ends_the_old_address_access() {
    let gym = TestGym::create().await;
    let member = gym.create_member(json!({"email": PARENT_EMAIL})).await;
    let old_client = gym.server.sign_in(PARENT_EMAIL).await;

    gym.update_member(&member, json!({"email": "new@example.com"}))
        .await;

    old_client
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test(flavor = "multi_thread")]
async fn saving_an_admin_email_on_a_member_keeps_the_role() {
    let gym = TestGym::create().await;
    let email = gym.admin.get("/me").await.expect_ok()["email"].clone();

    let member = gym.create_member(json!({"email": email})).await;

    let me = gym.admin.get("/me").await.expect_ok();
    assert_eq!(
        (&me["role"], &me["members"][0]["id"]),
        (&json!("admin"), &member["id"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn list_filters_by_status() {
    let gym = TestGym::create().await;
    gym.create_member(json!({})).await;
    let active = gym.create_member_with_plan(json!({})).await;

    let members = gym.admin.list("/members?status=active").await;

    assert_eq!(pluck_field(&members, "id"), [active["id"].clone()]);
}

#[tokio::test(flavor = "multi_thread")]
async fn pages_hold_each_member_once_in_name_order() {
    let gym = TestGym::create().await;
    for name in ["Cara", "ben", "Ben", "Ann", "Ben"] {
        gym.create_member(json!({"name": name})).await;
    }

    let paged = gym.admin.list_all_pages("/members?limit=2").await;

    assert_eq!(paged, gym.admin.list("/members").await);
    assert_eq!(
        (&paged[0]["name"], &paged[4]["name"]),
        (&json!("Ann"), &json!("Cara"))
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn totals_follow_a_member_to_another_branch() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Hillcrest").await;
    let member = gym.create_member_with_plan(json!({})).await;

    gym.update_member(&member, json!({"branchId": branch_id}))
        .await;

    for (branch_id, count, due_amount) in [(&gym.branch_id, 0, "0.00"), (&branch_id, 1, "1000.00")]
    {
        let path = format!("/members/totals?branchId={branch_id}");
        let totals = gym.admin.get(&path).await.expect_ok();
        assert_eq!(
            (&totals["activeCount"], &totals["dueAmount"]),
            (&json!(count), &json!(due_amount))
        );
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_creation_returns_404_once_the_member_has_left_the_callers_branch() {
    let gym = TestGym::create().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;
    let request = gym.build_member_request(json!({}));
    let member = staff.post("/members", request.clone()).await.expect_ok();
    let branch_id = gym.create_branch("Hillcrest").await;
    gym.update_member(&member, json!({"branchId": branch_id}))
        .await;

    let reply = staff.post("/members", request).await;

    reply.assert_error(404, "not_found");
}
