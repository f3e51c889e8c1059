use super::macros::define_id;

define_id!(
    AccountId,
    AdjustmentId,
    AttendanceId,
    AuditEntryId,
    BatchId,
    BookingId,
    BranchId,
    DeviceId,
    FreezeId,
    GymId,
    MemberId,
    MembershipId,
    NotificationId,
    PaymentId,
    PhotoId,
    PlanId,
    RefundId,
    SessionId,
    SlotId,
    UserId,
);
