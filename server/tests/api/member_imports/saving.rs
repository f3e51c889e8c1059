use super::*;

#[tokio::test(flavor = "multi_thread")]
async fn dry_run_saves_nothing() {
    let gym = TestGym::create().await;

    let report = preview_file(&gym, read_fixture("clean.csv")).await;

    assert_eq!(report["createdCount"], 4);
    assert_eq!(list_members(&gym, &["name"]).await, json!([]));
    assert!(gym.admin.list("/plans").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn second_run_adds_nothing() {
    let gym = TestGym::create().await;
    import_file(&gym, read_fixture("clean.csv")).await;
    let expected = gym.admin.list("/members").await;

    let report = import_file(&gym, read_fixture("owner-register.csv")).await;

    assert_eq!(report["matchedCount"], 4);
    assert_eq!(gym.admin.list("/members").await, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn simultaneous_imports_add_each_member_once() {
    let gym = TestGym::create().await;

    join_all((0..4).map(|_| import_file(&gym, read_fixture("clean.csv")))).await;

    assert_eq!(gym.admin.list("/members").await.len(), 4);
    assert_eq!(gym.admin.list("/plans").await.len(), 3);
}

#[tokio::test(flavor = "multi_thread")]
async fn import_larger_than_one_statement_is_saved_whole() {
    let gym = TestGym::create().await;
    let rows: String = (1000..2200)
        .map(|number| {
            format!("Member {number},987654{number},m{number}@example.com,2027-03-31,10\n")
        })
        .collect();

    import_file(&gym, format!("Name,Phone,Email,End Date,Balance\n{rows}")).await;

    let totals = gym.admin.get("/members/totals").await.expect_ok();
    assert_eq!(totals["activeCount"], 1200);
}

#[tokio::test(flavor = "multi_thread")]
async fn shared_email_signs_in_to_both_relatives() {
    let gym = TestGym::create().await;
    import_file(&gym, read_fixture("clean.csv")).await;

    let me = gym
        .server
        .sign_in("meera@example.com")
        .await
        .get("/me")
        .await
        .expect_ok();

    assert_eq!(
        select_fields(&me["members"], &["name"]),
        json!([["Meera Nair"], ["Aarav Nair"]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn email_of_an_employee_keeps_their_role() {
    let gym = TestGym::create().await;
    let user = json!({"email": "zoe@example.com", "name": "Zoe", "role": "staff", "branchIds": [gym.branch_id]});
    gym.admin.post("/users", user).await.expect_ok();
    import_file(&gym, read_fixture("clean.csv")).await;

    let me = gym
        .server
        .sign_in("zoe@example.com")
        .await
        .get("/me")
        .await
        .expect_ok();

    assert_eq!(me["role"], "staff");
    assert_eq!(me["members"][0]["name"], "Zoë D'Souza");
}

#[tokio::test(flavor = "multi_thread")]
async fn import_is_audited() {
    let gym = TestGym::create().await;

    import_file(&gym, read_fixture("clean.csv")).await;

    let entries = gym.admin.list("/audit-entries").await.into();
    assert_eq!(
        select_fields(&entries, &["action", "subject"])[0],
        json!(["members_imported", "4 members"])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn import_creates_no_payment() {
    let gym = TestGym::create().await;

    import_file(&gym, read_fixture("clean.csv")).await;

    assert!(gym.admin.list("/payments").await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn import_causes_no_reminder_on_its_day() {
    let gym = TestGym::create().await;
    let file = "Name,Phone,Email,End Date,Due\nMeera,9876543210,meera@example.com,2027-01-12,300\n";
    import_file(&gym, file).await;

    gym.server.run_jobs().await;

    let member = gym.server.sign_in("meera@example.com").await;
    assert_eq!(member.list("/notifications").await, Vec::<Value>::new());
}

#[tokio::test(flavor = "multi_thread")]
async fn import_notifies_connected_clients() {
    let gym = TestGym::create().await;
    let mut socket = gym.server.subscribe(&gym.admin).await;

    import_file(&gym, "Name,Phone\nMeera,9876543210\nAarav,9812345678\n").await;

    assert!(
        socket
            .receive_topics_until("members")
            .await
            .contains(&"members".to_owned())
    );
}
