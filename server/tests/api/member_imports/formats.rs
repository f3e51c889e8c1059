use super::*;

const FIELDS: &[&str] = &["name", "phone", "email", "planName", "endDate", "balance"];

/// In the order of the files.
fn build_expected_members() -> Value {
    json!([
        [
            "Meera Nair",
            "+919876543210",
            "meera@example.com",
            "Monthly",
            "2027-03-31",
            "0.00"
        ],
        [
            "Aarav Nair",
            "+919876543210",
            "meera@example.com",
            "Monthly",
            "2027-04-05",
            "1500.00"
        ],
        [
            "José Fernandes",
            "+919812345678",
            null,
            "Quarterly",
            "2027-05-14",
            "250.50"
        ],
        [
            "Zoë D'Souza",
            "+919900112233",
            "zoe@example.com",
            "Annual",
            "2027-12-01",
            "0.00"
        ],
    ])
}

fn read_clean_csv() -> String {
    String::from_utf8(read_fixture("clean.csv")).unwrap()
}

async fn assert_reads_as_clean(file: impl Into<Vec<u8>>) {
    let report = preview_file(&TestGym::create().await, file).await;

    assert_eq!(report["rejectedRows"], json!([]));
    assert_eq!(
        select_fields(&report["previewRows"], FIELDS),
        build_expected_members()
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn every_sample_saves_the_same_four_members() {
    let first_gym = TestGym::create().await;
    let mut expected = build_expected_members();
    expected
        .as_array_mut()
        .unwrap()
        .sort_by_key(Value::to_string);

    for name in [
        "clean.csv",
        "owner-register.csv",
        "semicolon-windows-1252.csv",
        "members.xlsx",
        "members.xls",
        "members.ods",
    ] {
        let gym = first_gym.create_other_gym().await;
        let report = import_file(&gym, read_fixture(name)).await;

        assert_eq!(report["rejectedRows"], json!([]), "{name}");
        assert_eq!(list_members(&gym, FIELDS).await, expected, "{name}");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn tabs_may_delimit_the_cells() {
    assert_reads_as_clean(read_clean_csv().replace(',', "\t")).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn carriage_returns_may_end_the_lines() {
    assert_reads_as_clean(read_clean_csv().replace('\n', "\r")).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn utf_16_is_decoded() {
    let text = format!("\u{feff}{}", read_clean_csv());
    assert_reads_as_clean(
        text.encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>(),
    )
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn header_case_punctuation_and_unit_are_ignored() {
    let file = read_clean_csv().replace("End Date,Balance", "END_DATE*,balance (INR)");
    assert_reads_as_clean(file).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn padding_is_ignored() {
    assert_reads_as_clean(read_clean_csv().replace(',', " ,\u{a0}")).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn title_rows_and_totals_are_skipped() {
    let title = "sep=;\nMember list of Ironworks Gym\nPrinted on 10/01/2027, page 1 of 1\n\n";
    let body = read_clean_csv().replace(',', ";");
    assert_reads_as_clean(format!("{title}{body}\nGrand total;;;;;1750.50\n")).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn rows_of_punctuation_are_skipped() {
    assert_reads_as_clean(read_clean_csv().replace("José", "---,---\nJosé") + "=====\n").await;
}

#[tokio::test(flavor = "multi_thread")]
async fn repeated_header_is_skipped() {
    let file = read_clean_csv();
    let header = file.lines().next().unwrap();
    assert_reads_as_clean(file.replace("José", &format!("{header}\nJosé"))).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn placeholder_is_a_blank_cell() {
    assert_reads_as_clean(
        read_clean_csv()
            .replace(",,", ",N/A,")
            .replace(",0.00", ",-"),
    )
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn one_month_first_date_settles_the_order() {
    let file = read_clean_csv()
        .replace("2027-03-31", "3/31/2027")
        .replace("2027-04-05", "4/5/2027");
    assert_reads_as_clean(file).await;
}

const AMBIGUOUS_FILE: &str = "Name,Phone,End Date\nMeera,9876543210,05/04/2027\n";

#[tokio::test(flavor = "multi_thread")]
async fn dry_run_reports_an_unsettled_date_order() {
    let report = preview_file(&TestGym::create().await, AMBIGUOUS_FILE).await;

    assert_eq!(report["dateOrder"], Value::Null);
    assert_eq!(report["ambiguousDate"], "05/04/2027");
}

#[tokio::test(flavor = "multi_thread")]
async fn import_refuses_an_unsettled_date_order() {
    let gym = TestGym::create().await;

    let reply = send_import(&gym, AMBIGUOUS_FILE, json!({})).await;

    reply.assert_error(409, "import_date_order_required");
    assert_eq!(list_members(&gym, &["name"]).await, json!([]));
}

#[tokio::test(flavor = "multi_thread")]
async fn requested_date_order_is_applied() {
    let gym = TestGym::create().await;

    send_import(&gym, AMBIGUOUS_FILE, json!({"dateOrder": "month_first"}))
        .await
        .expect_ok();

    assert_eq!(
        list_members(&gym, &["endDate"]).await,
        json!([["2027-05-04"]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn import_refuses_unknown_headers_without_a_mapping() {
    let reply = send_import(
        &TestGym::create().await,
        "Socio,Móvil\nMeera,9876543210\n",
        json!({}),
    )
    .await;

    reply.assert_error(409, "import_columns_missing");
}

#[tokio::test(flavor = "multi_thread")]
async fn mapping_reads_a_file_without_a_header_from_its_first_row() {
    let gym = TestGym::create().await;
    let file = "1,Aarav,9812345678\n2,Meera,9876543210\n";

    send_import(&gym, file, json!({"mapping": [null, "name", "phone"]}))
        .await
        .expect_ok();

    assert_eq!(
        list_members(&gym, &["name"]).await,
        json!([["Aarav"], ["Meera"]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn mapping_must_cover_every_column() {
    let reply = send_import(
        &TestGym::create().await,
        read_clean_csv(),
        json!({"mapping": ["name"]}),
    )
    .await;

    reply.assert_invalid_field("mapping");
}

#[tokio::test(flavor = "multi_thread")]
async fn requested_sheet_is_read() {
    let fields = json!({"dryRun": true, "sheetName": "Notes"});

    let reply = send_import(
        &TestGym::create().await,
        read_fixture("members.xlsx"),
        fields,
    )
    .await;

    let report = reply.expect_ok();
    assert_eq!(report["sheetNames"], json!(["Notes", "Members"]));
    assert_eq!(report["columns"][0]["header"], "Updated every Monday");
}

#[tokio::test(flavor = "multi_thread")]
async fn other_kinds_of_file_are_unreadable() {
    let gym = TestGym::create().await;
    let truncated_workbook = &read_fixture("members.xlsx")[..900];

    for file in [
        b"%PDF-1.7\n".as_slice(),
        b"\x89PNG\r\n\x1a\n\0\0",
        b"<table></table>",
        truncated_workbook,
    ] {
        send_import(&gym, file, json!({}))
            .await
            .assert_error(409, "import_file_unreadable");
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn file_without_members_is_empty() {
    let gym = TestGym::create().await;

    for file in ["", "Name,Phone\n"] {
        send_import(&gym, file, json!({}))
            .await
            .assert_error(409, "import_file_empty");
    }
}
