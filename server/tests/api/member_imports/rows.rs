use super::*;

#[tokio::test(flavor = "multi_thread")]
async fn each_bad_row_is_listed_with_its_number_and_cause() {
    let gym = TestGym::create().await;
    let file = "Members\r\n\r\nName,Phone,Email,Start Date,End Date,Balance\r
Meera,9876543210,,,,\r
,9876543211,,,,\r
No Phone,,,,,\r
\r
Short,12345,,,,\r
Rounded,9.87654E+09,,,,\r
Mail,9876543212,mail at example,,,\r
Date,9876543213,,,31/02/2027,\r
Order,9876543214,,2027-02-01,2027-01-01,\r
Amount,9876543215,,,,two hundred\r
Shifted,9876543216,,,,1,500\r\n";

    let report = import_file(&gym, file).await;

    assert_eq!(report["createdCount"], 1);
    assert_eq!(
        list_rejections(&report),
        json!([
            [5, "missing_name"],
            [6, "missing_phone"],
            [8, "invalid_phone"],
            [9, "phone_lost_digits"],
            [10, "invalid_email"],
            [11, "invalid_date"],
            [12, "end_before_start"],
            [13, "invalid_amount"],
            [14, "extra_cells"],
        ])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn rejected_row_has_its_cells_and_the_value_at_fault() {
    let report = preview_file(
        &TestGym::create().await,
        "Name,Phone,Note\nMeera,12345,VIP\n",
    )
    .await;

    let expected = json!([["phone", "12345", ["Meera", "12345", "VIP"]]]);
    assert_eq!(
        select_fields(&report["rejectedRows"], &["field", "value", "cells"]),
        expected
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn unclosed_quote_is_reported_instead_of_swallowing_rows() {
    let file = "Name,Phone,Note\nZoe,9900112233,ok\nMeera,9876543210,\"tall\nAarav,9812345678,ok\n";

    let report = preview_file(&TestGym::create().await, file).await;

    assert_eq!(list_rejections(&report), json!([[3, "unclosed_quote"]]));
}

#[tokio::test(flavor = "multi_thread")]
async fn nul_character_rejects_only_its_row() {
    let file = "Name,Phone\nZoe D'Souza,9900112233\nMee\0ra,9876543210\n";

    let report = import_file(&TestGym::create().await, file).await;

    assert_eq!(list_rejections(&report), json!([[3, "invalid_text"]]));
}

#[tokio::test(flavor = "multi_thread")]
async fn customer_named_total_is_not_a_footer() {
    let report = preview_file(
        &TestGym::create().await,
        "Name,Phone\nTotal Fitness,9876543210\n",
    )
    .await;

    assert_eq!(report["createdCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn same_phone_and_name_matches_an_existing_member() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"name": "Meera Nair", "phone": "98765 43210"}))
        .await;

    let report = import_file(&gym, "Name,Phone,Balance\nMEERA  NAIR,+919876543210,500\n").await;

    assert_eq!(report["matchedCount"], 1);
    assert_eq!(
        list_members(&gym, &["name", "balance"]).await,
        json!([["Meera Nair", "0.00"]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn person_listed_twice_gets_the_latest_plan() {
    let gym = TestGym::create().await;
    let file = "Name,Phone,Plan,End Date\nMeera,9876543210,Trial,2026-01-31\nMeera,9876543210,Annual,2027-06-30\n";

    let report = import_file(&gym, file).await;

    assert_eq!(report["matchedCount"], 1);
    assert_eq!(list_members(&gym, &["planName"]).await, json!([["Annual"]]));
}

#[tokio::test(flavor = "multi_thread")]
async fn second_balance_of_one_person_is_listed() {
    let file = "Name,Phone,Balance\nMeera,9876543210,100\nMeera,9876543210,250\n";

    let report = preview_file(&TestGym::create().await, file).await;

    assert_eq!(
        list_rejections(&report),
        json!([[3, "conflicting_balance"]])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn biometric_id_is_unique_in_the_gym_and_the_file() {
    let gym = TestGym::create().await;
    gym.create_member(json!({"biometricId": "42"})).await;
    let file = "Name,Phone,Enroll No\nA,9812345671,42.0\nB,9812345672,0042\nC,9812345673,0042\n";

    let report = import_file(&gym, file).await;

    let expected = json!([[2, "duplicate_biometric_id"], [4, "duplicate_biometric_id"]]);
    assert_eq!(list_rejections(&report), expected);
}

#[tokio::test(flavor = "multi_thread")]
async fn biometric_id_of_another_branch_is_free() {
    let gym = TestGym::create().await;
    let branch_id = gym.create_branch("Harbor").await;
    gym.create_member(json!({"biometricId": "42", "branchId": branch_id}))
        .await;

    let report = import_file(&gym, "Name,Phone,Enroll No\nA,9812345671,42\n").await;

    assert_eq!(report["createdCount"], 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn branch_column_selects_the_branch() {
    let gym = TestGym::create().await;
    let harbor_id = gym.create_branch("Harbor").await;
    let file = "Name,Phone,Location\nA,9812345671,harbor\nB,9812345672,\nC,9812345673,Uptown\n";

    let report = import_file(&gym, file).await;

    assert_eq!(
        list_members(&gym, &["branchId"]).await,
        json!([[harbor_id], [gym.branch_id]])
    );
    assert_eq!(list_rejections(&report), json!([[4, "unknown_branch"]]));
}

#[tokio::test(flavor = "multi_thread")]
async fn personal_details_are_saved() {
    let gym = TestGym::create().await;
    let file = "Name,Phone,Mobile,Sex,DOB,EmergContact,EmergPhone,D.O.J\n\
        Meera,9812345678,9876543210,F,14-Feb-68,Ravi,99001 12233,2020-05-01\n";

    import_file(&gym, file).await;

    assert_eq!(
        list_members(
            &gym,
            &[
                "phone",
                "gender",
                "birthDate",
                "emergencyContact",
                "joinedOn"
            ]
        )
        .await,
        json!([[
            "+919876543210",
            "female",
            "1968-02-14",
            "Ravi 99001 12233",
            "2020-05-01"
        ]])
    );
}
