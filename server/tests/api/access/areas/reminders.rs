use crate::access::rule::*;
use crate::access::site::Site;
use crate::support::*;

pub async fn create_records(site: &mut Site) {
    let path = format!("/members/{}/check-in-token", site.get_id("$member"));
    let body = site.gym.admin.get(&path).await.expect_ok();
    site.add_gym_record("$check_in_token", &body["token"]);
}

pub fn list_rules() -> Vec<Rule> {
    let preferences = json!({
        "dueEmails": false, "renewalEmails": true, "classEmails": true,
        "expiryAlerts": true, "classAlerts": true,
    });
    vec![
        allow_roles("list_notifications", EVERY_ROLE),
        allow_roles("get_notification_summary", EVERY_ROLE),
        // Another user's ids are ignored rather than refused, which `notifications.rs` tests.
        allow_roles("acknowledge_notifications", EVERY_ROLE).with_body(json!({"ids": ["$new"]})),
        allow_roles("mark_notifications_read", EVERY_ROLE).with_body(json!({"ids": ["$new"]})),
        allow_roles("get_notification_preferences", EVERY_ROLE),
        allow_roles("update_notification_preferences", EVERY_ROLE).with_body(preferences),
        allow_roles("send_reminder", DESK).with_body(json!({"memberId": "$member", "kind": "due"})),
        allow_roles("send_due_reminders", DESK).with_body(json!({"branchId": "$branch"})),
        allow_roles("list_expiring_members", DESK).with_query(json!({"branchId": "$branch"})),
        allow_roles("get_check_in_token", DESK_AND_MEMBER).with_id("$member"),
        allow_roles("reissue_check_in_token", DESK_AND_MEMBER).with_id("$member"),
        allow_roles("preview_check_in_token", DESK).with_body(json!({"token": "$check_in_token"})),
    ]
}
