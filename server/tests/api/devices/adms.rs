use reqwest::Method;

use super::*;

const SAMPLE_BACKLOG: &str = include_str!("../../fixtures/attlog-backlog.txt");

fn build_path(route: &str) -> String {
    format!("/iclock/{route}?SN={SERIAL_NUMBER}&options=all")
}

async fn get_text(gym: &TestGym, route: &str) -> String {
    let reply = gym.server.anonymous.get(&build_path(route)).await;
    reply.expect_ok().as_str().unwrap().to_owned()
}

async fn poll_with_header(server: &TestServer, forwarded_for: &str) -> u16 {
    let request = server
        .anonymous
        .build_request(Method::GET, &build_path("getrequest"));
    let reply = Reply::receive(request.header("X-Forwarded-For", forwarded_for)).await;
    reply.status
}

/// Returns a terminal pinned to 203.0.113.1, and an instance that trusts its loopback peer.
async fn create_proxied_device() -> (TestGym, Value, TestServer) {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    let server = gym.server.start_proxied_instance();
    assert_eq!(poll_with_header(&server, "203.0.113.1").await, 200);
    (gym, device, server)
}

async fn approve_address(client: &Client, device: &Value, address: &str) -> Reply {
    let path = format!("/devices/{}/address-approval", get_id(device));
    client.post(&path, json!({"address": address})).await
}

/// Returns a gym in Chicago whose terminal got UTC-6, with the clock after the change to UTC-5.
async fn create_gym_after_offset_change() -> TestGym {
    let gym = TestGym::create_with(json!({"timezone": "America/Chicago"})).await;
    gym.create_adms_device().await;
    gym.create_enrolled_member("42").await;
    assert!(get_text(&gym, "cdata").await.contains("\nTimeZone=-6\n"));
    gym.server.set_time("2027-03-14T18:00:00Z");
    gym
}

#[tokio::test(flavor = "multi_thread")]
async fn handshake_returns_the_options_with_the_gym_offset() {
    let gym = TestGym::create().await;
    gym.create_adms_device().await;

    let expected = "GET OPTION FROM: CQZ7232460001\nATTLOGStamp=None\nOPERLOGStamp=9999\n\
        ATTPHOTOStamp=None\nErrorDelay=30\nDelay=10\nTransTimes=00:00;14:05\nTransInterval=1\n\
        TransFlag=TransData AttLog\tOpLog\nTimeZone=330\nRealtime=1\nEncrypt=None\n";
    assert_eq!(get_text(&gym, "cdata").await, expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn every_poll_route_answers_ok_as_dated_plain_text() {
    let gym = TestGym::create().await;
    gym.create_adms_device().await;
    get_text(&gym, "cdata.aspx").await;

    let routes = [
        (Method::GET, "getrequest"),
        (Method::GET, "ping"),
        (Method::POST, "devicecmd"),
    ];
    for (method, route) in routes {
        for suffix in ["", ".aspx"] {
            let path = build_path(&format!("{route}{suffix}"));
            let request = gym.server.anonymous.build_request(method.clone(), &path);
            let response = request.send().await.unwrap();
            assert_eq!(response.headers()["content-type"], "text/plain");
            assert!(response.headers().contains_key("date"));
            assert_eq!(response.text().await.unwrap(), "OK");
        }
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn sample_backlog_is_acknowledged_twice_and_stored_once() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    let member = gym.create_enrolled_member("42").await;
    gym.set_date("2027-03-01");

    for _ in 0..2 {
        let reply = gym.upload_table("ATTLOG", SAMPLE_BACKLOG).await;
        assert_eq!(reply.expect_ok(), "OK: 5");
    }

    assert_eq!(gym.list_attendance_times(&member).await, ["06:02-"]);
    let unmatched = gym.admin.list("/unmatched-punches").await;
    assert_eq!(pluck_field(&unmatched, "biometricId"), ["0042", "99"]);
    let path = format!("/devices/{}", get_id(&device));
    let flagged = gym.admin.list(&format!("{path}/flagged-punches")).await;
    assert_eq!(pluck_field(&flagged, "biometricId"), ["17"]);
    let unreadable = gym.admin.list(&format!("{path}/unreadable-punches")).await;
    assert_eq!(pluck_field(&unreadable, "line"), ["18 2027-03"]);
}

#[tokio::test(flavor = "multi_thread")]
async fn rejected_lines_are_paged() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    let body = "1\t2000-01-01 00:00:00\n2\t2000-01-01 00:00:00\n\na\0\nb\n";
    assert_eq!(gym.upload_table("ATTLOG", body).await.expect_ok(), "OK: 4");

    for list in ["flagged-punches", "unreadable-punches"] {
        let path = format!("/devices/{}/{list}?limit=1", get_id(&device));
        assert_eq!(gym.admin.list_all_pages(&path).await.len(), 2, "{list}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn other_tables_are_acknowledged_and_discarded() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    let body = "USER PIN=42\tPasswd=1234\nFP PIN=42\tTMP=abc\n";

    assert_eq!(gym.upload_table("OPERLOG", body).await.expect_ok(), "OK: 2");
    for table in ["options", "ATTPHOTO", "BIODATA", "ERRORLOG"] {
        assert_eq!(gym.upload_table(table, body).await.expect_ok(), "OK");
    }

    let path = format!("/devices/{}/unreadable-punches", get_id(&device));
    assert!(gym.admin.list(&path).await.is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn access_control_mode_is_refused_and_shown() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;

    let reply = gym
        .upload_table("rtlog", "time=2027-01-10 10:00:00\tpin=42")
        .await;

    assert_eq!(reply.status, 422);
    assert_eq!(gym.get_device(&device).await["syncState"], "wrong_mode");
}

#[tokio::test(flavor = "multi_thread")]
async fn wrong_clock_is_shown_until_a_valid_punch() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;

    gym.upload_table("ATTLOG", "1\t2000-01-01 00:03:09").await;
    assert_eq!(gym.get_device(&device).await["syncState"], "wrong_clock");
    gym.upload_table("ATTLOG", "1\t2027-01-10 10:00:00").await;
    assert_eq!(gym.get_device(&device).await["syncState"], "synced");
}

#[tokio::test(flavor = "multi_thread")]
async fn polls_drive_the_sync_state() {
    let gym = TestGym::create().await;
    let device = gym.create_adms_device().await;
    assert_eq!(device["syncState"], "never_connected");

    get_text(&gym, "getrequest").await;
    assert_eq!(gym.get_device(&device).await["syncState"], "synced");
    gym.server.set_time("2027-01-10T04:33:00Z");
    assert_eq!(gym.get_device(&device).await["syncState"], "offline");
}

#[tokio::test(flavor = "multi_thread")]
async fn unknown_serial_number_gets_401_and_no_ok() {
    let gym = TestGym::create().await;

    let reply = gym.upload_table("ATTLOG", SAMPLE_BACKLOG).await;

    assert_eq!((reply.status, reply.body), (401, json!("ERROR: 401")));
}

#[tokio::test(flavor = "multi_thread")]
async fn new_address_is_refused_until_staff_approve_it() {
    let (gym, device, server) = create_proxied_device().await;
    let staff = gym.create_user("staff", &gym.branch_id).await;

    assert_eq!(poll_with_header(&server, "203.0.113.2").await, 401);
    assert_eq!(
        gym.get_device(&device).await["syncState"],
        "address_changed"
    );
    approve_address(&staff, &device, "203.0.113.2")
        .await
        .expect_ok();

    assert_eq!(poll_with_header(&server, "203.0.113.2").await, 200);
    assert_eq!(poll_with_header(&server, "203.0.113.1").await, 401);
}

#[tokio::test(flavor = "multi_thread")]
async fn approval_of_a_replaced_pending_address_returns_422() {
    let (gym, device, server) = create_proxied_device().await;
    poll_with_header(&server, "203.0.113.2").await;
    poll_with_header(&server, "203.0.113.3").await;

    let reply = approve_address(&gym.admin, &device, "203.0.113.2").await;

    reply.assert_invalid_field("address");
    assert_eq!(
        gym.get_device(&device).await["pinnedAddress"],
        "203.0.113.1"
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn poll_from_the_pinned_address_withdraws_the_pending_one() {
    let (gym, device, server) = create_proxied_device().await;
    poll_with_header(&server, "203.0.113.2").await;
    gym.server.set_time("2027-01-10T04:31:00Z");

    poll_with_header(&server, "203.0.113.1").await;

    assert_eq!(gym.get_device(&device).await["syncState"], "synced");
}

#[tokio::test(flavor = "multi_thread")]
async fn forwarding_header_is_ignored_without_a_trusted_proxy() {
    let (gym, _, _) = create_proxied_device().await;

    assert_eq!(poll_with_header(&gym.server, "203.0.113.1").await, 401);
}

#[tokio::test(flavor = "multi_thread")]
async fn offset_change_sends_one_check_command() {
    let gym = create_gym_after_offset_change().await;

    let command = get_text(&gym, "getrequest").await;

    assert!(
        command.starts_with("C:") && command.ends_with(":CHECK"),
        "{command}"
    );
    assert_eq!(get_text(&gym, "getrequest").await, "OK");
}

#[tokio::test(flavor = "multi_thread")]
async fn punch_is_read_with_the_offset_last_sent_and_never_again() {
    let gym = create_gym_after_offset_change().await;
    let line = "42\t2027-03-14 06:00:00";

    gym.upload_table("ATTLOG", line).await.expect_ok();
    assert!(get_text(&gym, "cdata").await.contains("\nTimeZone=-5\n"));
    gym.upload_table("ATTLOG", line).await.expect_ok();

    let attendance = gym.admin.list("/attendance").await;
    assert_eq!(
        pluck_field(&attendance, "checkIn"),
        ["2027-03-14T12:00:00Z"]
    );
    assert!(attendance[0]["checkOut"].is_null());
}
