//! A biometric device and the state of its connection.

use diesel::Queryable;
use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;

use super::ids::{BranchId, DeviceId, GymId};
use super::macros::{define_parsed_text, define_text_enum};

/// An ADMS device polls every 10 seconds, and every 30 after an error.
const OFFLINE_AFTER: SignedDuration = SignedDuration::from_mins(2);

define_text_enum!(
    /// What a punch means. On `both`, punches alternate between check-in and check-out.
    DeviceDirection { Entry, Exit, Both }
);

define_text_enum!(DeviceFault {
    WrongClock,
    WrongMode
});

define_text_enum!(SyncState {
    NeverConnected,
    Synced,
    Offline,
    AddressChanged,
    WrongMode,
    WrongClock
});

define_parsed_text!(
    /// The serial number of an ADMS device, in upper case.
    SerialNumber,
    64,
    |text: &str| if text.chars().all(|character| character.is_ascii_graphic()) {
        Ok(text.to_ascii_uppercase())
    } else {
        Err("must be ASCII with no spaces".to_owned())
    }
);

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceRecord {
    #[serde(skip)]
    pub gym_id: GymId,
    pub id: DeviceId,
    pub branch_id: BranchId,
    pub name: String,
    pub direction: DeviceDirection,
    /// Null for a device that posts to `/device/punch` with a key.
    #[schema(required = true)]
    pub serial_number: Option<String>,
    /// The only IP address from which `serialNumber` is accepted.
    #[schema(required = true)]
    pub pinned_address: Option<String>,
    /// Another address that used `serialNumber` and is refused until approved.
    #[schema(required = true)]
    pub pending_address: Option<String>,
    #[serde(skip)]
    pub utc_offset_seconds: Option<i32>,
    #[serde(skip)]
    pub announced_offset_seconds: Option<i32>,
    #[serde(skip)]
    pub fault: Option<DeviceFault>,
    #[schema(required = true)]
    pub last_seen_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Device {
    #[serde(flatten)]
    pub record: DeviceRecord,
    pub sync_state: SyncState,
}

impl DeviceRecord {
    /// A device with a key does not poll, so its silence does not mean that it is offline.
    pub fn derive_sync_state(&self, now: Timestamp) -> SyncState {
        let Some(last_seen_at) = self.last_seen_at else {
            return SyncState::NeverConnected;
        };
        if self.pending_address.is_some() {
            return SyncState::AddressChanged;
        }
        if self.serial_number.is_some() && now.duration_since(last_seen_at) > OFFLINE_AFTER {
            return SyncState::Offline;
        }
        match self.fault {
            Some(DeviceFault::WrongMode) => SyncState::WrongMode,
            Some(DeviceFault::WrongClock) => SyncState::WrongClock,
            None => SyncState::Synced,
        }
    }

    pub fn into_device(self, now: Timestamp) -> Device {
        Device {
            sync_state: self.derive_sync_state(now),
            record: self,
        }
    }
}
