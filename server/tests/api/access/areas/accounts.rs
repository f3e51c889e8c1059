use crate::access::rule::*;
use crate::support::*;

pub fn list_rules() -> Vec<Rule> {
    vec![
        allow_public("check_health"),
        allow_public("request_code"),
        allow_public("verify_code"),
        allow_public("refresh_tokens"),
        allow_public("sign_out"),
        allow_roles("sign_out_everywhere", EVERY_ROLE),
        allow_public("get_sign_in_methods"),
        allow_public("start_passkey_sign_in"),
        allow_public("verify_passkey"),
        // Passkeys belong to an account, not to a site; tests/api/passkeys.rs checks their scope.
        allow_roles("list_passkeys", EVERY_ROLE),
        allow_roles("start_passkey_registration", EVERY_ROLE),
        allow_roles("create_passkey", EVERY_ROLE)
            .with_body(json!({"ceremonyId": NEW_ID, "name": "iPhone", "credential": {}})),
        allow_roles("delete_passkey", EVERY_ROLE).with_unknown_id(),
        allow_roles("get_me", EVERY_ROLE),
        allow_roles("switch_gym", EVERY_ROLE).with_body(json!({"gymId": "$gym"})),
        allow_roles("create_gym", ADMIN).with_body(TestGym::build_setup_request()),
        allow_roles("get_backup_status", ADMIN),
        allow_roles("get_gym_settings", ADMIN),
        allow_roles("update_gym_settings", ADMIN).with_body(json!({"name": "Renamed"})),
        allow_roles("create_branch", ADMIN).with_body(json!({"name": "Harbour"})),
        allow_roles("update_branch", ADMIN)
            .with_id("$branch")
            .with_body(json!({"name": "Harbour"})),
        allow_roles("list_users", ADMIN),
        allow_roles("create_user", ADMIN).with_body(json!({
            "email": "new@example.com", "name": "Jo", "role": "staff", "branchIds": ["$branch"],
        })),
        allow_roles("update_user", ADMIN)
            .with_id("$staff")
            .with_body(json!({"branchIds": ["$branch"]})),
        allow_roles("list_audit_entries", ADMIN)
            .with_query(json!({"userId": "$admin", "memberId": "$member"})),
    ]
}
