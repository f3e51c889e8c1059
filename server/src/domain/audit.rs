//! What the audit log records.

use super::ids::MemberId;
use super::macros::define_text_enum;
use super::money::Money;

define_text_enum!(AuditAction {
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
    UserRoleChanged,
    UserBranchesChanged,
    UserDeactivated,
    UserReactivated,
    SettingChanged,
    BranchClosed,
    DeviceAdded,
    DeviceKeyRotated,
    DeviceRemoved,
});

#[derive(Debug, Default)]
pub struct AuditDetails<'a> {
    pub member_id: Option<MemberId>,
    /// What was acted on, other than the member: a plan's name, a receipt number, a user's name.
    pub subject: Option<&'a str>,
    pub amount: Option<Money>,
    pub reason: Option<&'a str>,
}
