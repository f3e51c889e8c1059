use super::*;

const FIELDS: &[&str] = &[
    "name",
    "phone",
    "email",
    "gender",
    "birthDate",
    "emergencyContact",
    "biometricId",
    "joinedOn",
    "status",
    "planPhase",
    "planName",
    "startDate",
    "endDate",
    "sessionsLeft",
    "balance",
];

async fn export_members(gym: &TestGym) -> String {
    let file = gym.admin.get("/reports/members.csv").await.expect_ok();
    file.as_str().unwrap().to_owned()
}

/// Imports the export of `gym` into an empty gym and compares their members.
async fn assert_imports_back(gym: &TestGym) {
    let other_gym = gym.create_other_gym().await;

    let report = import_file(&other_gym, export_members(gym).await).await;

    assert_eq!(report["rejectedRows"], json!([]));
    assert_eq!(
        list_members(&other_gym, FIELDS).await,
        list_members(gym, FIELDS).await
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn text_guarded_against_formulas_imports_back() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "'t Hart, \"Jo\""})).await;
    gym.create_member(json!({"name": "=\"x\""})).await;
    gym.create_member(json!({
        "name": "=SUM(A1)", "email": "sum@example.com", "gender": "other", "birthDate": "1990-02-03",
        "emergencyContact": "+91 99001 12233", "biometricId": "0042",
    }))
    .await;

    assert_imports_back(&gym).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn credit_balance_imports_back() {
    let gym = TestGym::create().await;
    let member = gym.create_member_with_plan(json!({"price": "1000"})).await;
    gym.record_payment(&member, "1600", json!({}))
        .await
        .expect_ok();

    assert_imports_back(&gym).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn partly_used_sessions_import_back() {
    let gym = TestGym::create().await;
    let member = gym
        .create_member_with_plan(json!({"name": "Pack", "type": "sessions", "durationValue": 10}))
        .await;
    gym.check_in(&member, json!({})).await.expect_ok();

    assert_imports_back(&gym).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn used_up_sessions_import_back() {
    let gym = TestGym::create().await;
    let member = gym
        .create_member_with_plan(json!({"name": "Drop-in", "type": "sessions"}))
        .await;
    gym.check_in(&member, json!({})).await.expect_ok();

    assert_imports_back(&gym).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn export_matches_every_member_of_its_own_gym() {
    let gym = TestGym::create().await;
    import_file(&gym, read_fixture("clean.csv")).await;

    let report = import_file(&gym, export_members(&gym).await).await;

    assert_eq!(report["matchedCount"], 4);
}
