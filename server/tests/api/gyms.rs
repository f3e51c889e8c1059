use crate::support::*;

async fn sign_in_new_owner(server: &TestServer) -> Client {
    server.create_owner("owner@example.com").await;
    server.sign_in("owner@example.com").await
}

#[tokio::test(flavor = "multi_thread")]
async fn setup_creates_the_gym_and_its_first_branch() {
    let gym = TestGym::create().await;

    let me = gym.admin.get("/me").await.expect_ok();

    assert_eq!(me["gym"]["name"], "Ironworks Gym");
    assert_eq!(me["gym"]["receiptPrefix"], "IRON");
    assert_eq!(me["branches"][0]["name"], "Riverside");
}

#[tokio::test(flavor = "multi_thread")]
async fn other_routes_return_409_before_setup() {
    let server = TestServer::start().await;
    let owner = sign_in_new_owner(&server).await;

    owner
        .get("/members")
        .await
        .assert_error(409, "gym_not_set_up");
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_setups_create_one_gym() {
    let server = TestServer::start().await;
    let owner = sign_in_new_owner(&server).await;

    let replies =
        join_all((0..4).map(|_| owner.post("/gym", TestGym::build_setup_request()))).await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 200).count(),
        1
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn setup_names_an_unknown_code_or_zone() {
    let server = TestServer::start().await;
    let owner = sign_in_new_owner(&server).await;

    for (field, value) in [
        ("currency", "ZZZ"),
        ("timezone", "Mars/Base"),
        ("countryCode", "ZZ"),
    ] {
        let body = merge_json(TestGym::build_setup_request(), json!({field: value}));
        owner.post("/gym", body).await.assert_invalid_field(field);
    }

    assert_eq!(owner.get("/me").await.expect_ok()["gym"], Value::Null);
}
