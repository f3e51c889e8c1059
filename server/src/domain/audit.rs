//! What the audit log records.

use strum::IntoEnumIterator;

use super::ids::MemberId;
use super::macros::define_text_enum;
use super::money::Money;

define_text_enum!(
    #[derive(strum::EnumIter)]
    AuditAction {
        CheckInOverridden,
        CheckInUndone,
        DiscountGiven,
        AdjustmentAdded,
        PaymentRefunded,
        PaymentCorrected,
        PaymentConfirmed,
        PaymentFailed,
        MembershipFrozen,
        MembershipUnfrozen,
        MembershipCancelled,
        PlanChanged,
        MemberDeleted,
        MemberRestored,
        MemberErased,
        MembersImported,
        DataExported,
        UserInvited,
        UserRenamed,
        UserRoleChanged,
        UserBranchesChanged,
        UserDeactivated,
        UserReactivated,
        SettingChanged,
        BranchAdded,
        BranchRenamed,
        BranchClosed,
        BranchReopened,
        DeviceAdded,
        DeviceChanged,
        DeviceAddressApproved,
        DeviceKeyRotated,
        DeviceRemoved,
    }
);

#[derive(Debug, Default)]
pub struct AuditDetails<'a> {
    pub member_id: Option<MemberId>,
    /// What was acted on, other than the member: a plan's name, a receipt number, a user's name.
    pub subject: Option<&'a str>,
    pub amount: Option<Money>,
    pub reason: Option<&'a str>,
}

/// A change to a setting, a user or a branch. `None` is a value that was not set.
#[derive(Debug)]
pub struct AuditChange<'a> {
    pub action: AuditAction,
    pub subject: &'a str,
    pub old_value: Option<&'a str>,
    pub new_value: Option<&'a str>,
}

define_text_enum!(AuditCategory {
    Money,
    Memberships,
    Attendance,
    Records,
    Staff,
    Settings,
});

impl AuditCategory {
    pub fn list_actions(self) -> Vec<AuditAction> {
        AuditAction::iter()
            .filter(|action| action.get_category() == self)
            .collect()
    }
}

impl AuditAction {
    fn get_category(self) -> AuditCategory {
        use AuditAction::*;
        match self {
            DiscountGiven | AdjustmentAdded | PaymentRefunded | PaymentCorrected
            | PaymentConfirmed | PaymentFailed => AuditCategory::Money,
            MembershipFrozen | MembershipUnfrozen | MembershipCancelled | PlanChanged => {
                AuditCategory::Memberships
            }
            CheckInOverridden | CheckInUndone => AuditCategory::Attendance,
            MemberDeleted | MemberRestored | MemberErased | MembersImported | DataExported => {
                AuditCategory::Records
            }
            UserInvited | UserRenamed | UserRoleChanged | UserBranchesChanged | UserDeactivated
            | UserReactivated => AuditCategory::Staff,
            SettingChanged
            | BranchAdded
            | BranchRenamed
            | BranchClosed
            | BranchReopened
            | DeviceAdded
            | DeviceChanged
            | DeviceAddressApproved
            | DeviceKeyRotated
            | DeviceRemoved => AuditCategory::Settings,
        }
    }
}
