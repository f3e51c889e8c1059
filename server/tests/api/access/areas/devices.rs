use crate::access::rule::*;
use crate::access::site::Site;
use crate::support::*;

const UNMATCHED_ID: &str = "9901";
const PINNED_ADDRESS: &str = "127.0.0.1";

pub async fn create_records(site: &mut Site) {
    let gym = &site.gym;
    let device = gym.create_device(json!({})).await;
    let serial_number = generate_id();
    let adms_device = gym
        .create_device(json!({"serialNumber": serial_number}))
        .await;
    let path = format!("/iclock/ping?SN={serial_number}");
    gym.server.anonymous.get(&path).await.expect_ok();

    let member = gym.create_member(json!({"biometricId": "9902"})).await;
    let now = gym.server.state.clock.now().to_string();
    for biometric_id in [UNMATCHED_ID, "9902"] {
        gym.post_punch(&device, biometric_id, &now)
            .await
            .expect_ok();
    }
    let path = format!("/attendance?memberId={}", get_id(&member));
    let attendance = gym.admin.list(&path).await;

    site.add_branch_record("$device", &device["id"]);
    site.add_branch_record("$adms_device", &adms_device["id"]);
    site.add_branch_record("$flaggedAttendance", &attendance[0]["id"]);
}

pub fn list_rules() -> Vec<Rule> {
    let branch = json!({"branchId": "$branch"});
    let unmatched_id = json!({"branchId": "$branch", "biometricId": UNMATCHED_ID});
    vec![
        allow_public("record_punch"),
        allow_roles("list_devices", DESK).with_query(branch.clone()),
        allow_roles("create_device", ADMIN)
            .with_body(json!({"id": NEW_ID, "branchId": "$branch", "name": "Door"})),
        allow_roles("update_device", ADMIN)
            .with_id("$device")
            .with_body(json!({"name": "Door", "direction": "exit"})),
        allow_roles("remove_device", ADMIN).with_id("$device"),
        allow_roles("rotate_device_key", ADMIN).with_id("$device"),
        allow_roles("approve_device_address", DESK)
            .with_id("$adms_device")
            .with_body(json!({"address": PINNED_ADDRESS})),
        allow_roles("list_flagged_punches", ADMIN).with_id("$device"),
        allow_roles("list_unreadable_punches", ADMIN).with_id("$device"),
        allow_roles("list_unmatched_punches", DESK).with_query(branch.clone()),
        allow_roles("get_unmatched_counts", DESK).with_query(branch),
        allow_roles("link_biometric_id", DESK).with_body(merge_json(
            unmatched_id.clone(),
            json!({"memberId": "$member"}),
        )),
        allow_roles("ignore_biometric_id", DESK)
            .with_body(merge_json(unmatched_id, json!({"isIgnored": true}))),
        allow_roles("override_attendance", DESK)
            .with_id("$flaggedAttendance")
            .with_body(json!({"reason": "Pays tomorrow"})),
    ]
}
