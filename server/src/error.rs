//! The error type of every layer and its stable codes.

use std::fmt;

use diesel::pg::sql_state;
use diesel::result::{DatabaseErrorKind, Error as DieselError, SqlState};
use serde::Serialize;
use utoipa::ToSchema;

pub type AppResult<T> = Result<T, AppError>;

/// The tables that take client-generated ids and also hold rows with no idempotency key, such as
/// imported members.
const CLIENT_ID_CONSTRAINTS: [&str; 6] = [
    "adjustments_pkey",
    "attendance_pkey",
    "members_pkey",
    "memberships_pkey",
    "plans_pkey",
    "refunds_pkey",
];

/// The machine-readable cause of a failed request. Clients match on it, never on the message.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // Any request
    Unauthenticated,
    Forbidden,
    NotFound,
    RequestIncomplete,
    PayloadTooLarge,
    InvalidField,
    RateLimited,
    IdempotencyConflict,
    Internal,
    DatabaseUnavailable,

    // Sign-in
    AccountNotFound,
    InvalidCode,
    AccountLocked,
    MailUnavailable,
    PasskeysUnavailable,
    PasskeyUnknown,
    PasskeyRefused,
    PasskeyLimitReached,

    // Gym and staff
    GymNotSetUp,
    GymAlreadySetUp,
    UserAlreadyExists,
    LastAdmin,
    LocaleFixed,

    // Member import
    ImportFileUnreadable,
    ImportFileProtected,
    ImportFileEmpty,
    ImportColumnsMissing,
    ImportDateOrderRequired,

    // Memberships
    PlanInactive,
    MembershipOverlap,
    MembershipCancelled,
    MembershipEnded,
    FreezeOverlap,
    FreezeEnded,
    FreezeHasAttendance,

    // Payments
    PaymentNotPending,
    PaymentNotRefundable,
    RefundExceedsPayment,

    // Reports
    ExportChanged,

    // Attendance
    NoActivePlan,
    NotCheckedIn,

    // Reminders
    ReminderNotNeeded,

    // Classes
    ClassFull,
    WeeklyLimitReached,
    AlreadyBooked,
    AlreadyWaitlisted,
    NoSessionsLeft,
    SlotCancelled,
    SlotStarted,
    SlotEnded,
    AlreadyMarked,
    MarkingClosed,
    CapacityBelowBooked,
    TrainerClash,
    RoomClash,
    BatchEnded,
    ClosureOverlap,
    ClosureEnded,
}

#[derive(thiserror::Error)]
pub enum AppError {
    /// The request is well formed, but a rule refuses it.
    #[error("{message}")]
    Refused { code: ErrorCode, message: String },
    /// `field` is the camelCase path of the request field.
    #[error("{field}: {message}")]
    InvalidField { field: String, message: String },
    /// The trainer or the room in `field` is taken by the class named `batch_name`.
    #[error("{field} clashes with {batch_name}")]
    Clash {
        code: ErrorCode,
        field: &'static str,
        batch_name: String,
    },
    #[error("too many requests, retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("database unavailable: {0}")]
    DatabaseUnavailable(String),
    #[error("database error: {0}")]
    Database(DieselError),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl AppError {
    pub fn refused(code: ErrorCode, message: impl Into<String>) -> Self {
        let message = message.into();
        Self::Refused { code, message }
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        let (field, message) = (field.into(), message.into());
        Self::InvalidField { field, message }
    }

    pub fn unauthenticated(message: impl Into<String>) -> Self {
        Self::refused(ErrorCode::Unauthenticated, message)
    }

    /// Also the error for a record outside the caller's scope.
    pub fn not_found(resource: &str, id: impl fmt::Display) -> Self {
        Self::refused(ErrorCode::NotFound, format!("{resource} {id} not found"))
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::Refused { code, .. } | Self::Clash { code, .. } => *code,
            Self::InvalidField { .. } => ErrorCode::InvalidField,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::DatabaseUnavailable(_) => ErrorCode::DatabaseUnavailable,
            Self::Database(_) | Self::Internal(_) => ErrorCode::Internal,
        }
    }

    pub fn is_deadlock(&self) -> bool {
        matches!(self, Self::Database(error)
            if get_sql_state(error) == Some(sql_state::T_R_DEADLOCK_DETECTED))
    }

    /// Reports a violation of the database constraint `constraint_name` as an invalid `field`.
    pub fn map_constraint(self, constraint_name: &str, field: &str, message: &str) -> Self {
        match &self {
            Self::Database(DieselError::DatabaseError(_, details))
                if details.constraint_name() == Some(constraint_name) =>
            {
                Self::invalid_field(field, message)
            }
            _ => self,
        }
    }
}

/// The form that is logged. It omits the message of a refusal, which can quote the request.
impl fmt::Debug for AppError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::InvalidField { field, .. } => write!(formatter, "InvalidField({field})"),
            Self::Refused { code, .. } | Self::Clash { code, .. } => write!(formatter, "{code:?}"),
            _ => write!(formatter, "{self}"),
        }
    }
}

impl From<DieselError> for AppError {
    fn from(error: DieselError) -> Self {
        if is_connection_failure(&error) {
            Self::DatabaseUnavailable(error.to_string())
        } else if is_client_id_conflict(&error) {
            Self::refused(
                ErrorCode::IdempotencyConflict,
                "id belongs to another record",
            )
        } else {
            Self::Database(error)
        }
    }
}

impl From<jiff::Error> for AppError {
    fn from(error: jiff::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<tokio::task::JoinError> for AppError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}

fn get_sql_state(error: &DieselError) -> Option<SqlState> {
    match error {
        DieselError::DatabaseError(_, details) => details.sqlstate(),
        _ => None,
    }
}

fn is_client_id_conflict(error: &DieselError) -> bool {
    matches!(error, DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, details)
        if details.constraint_name().is_some_and(|name| CLIENT_ID_CONSTRAINTS.contains(&name)))
}

fn is_connection_failure(error: &DieselError) -> bool {
    use DatabaseErrorKind::{ClosedConnection, UnableToSendCommand};
    let is_cut = matches!(
        error,
        DieselError::DatabaseError(ClosedConnection | UnableToSendCommand, _)
    );
    let is_shutdown = matches!(
        get_sql_state(error),
        Some(sql_state::ADMIN_SHUTDOWN | sql_state::CRASH_SHUTDOWN | sql_state::CANNOT_CONNECT_NOW)
    );
    is_cut || is_shutdown
}
