//! A batch is a weekly pattern from which slots are generated.

use diesel::deserialize::{self, FromSql};
use diesel::pg::{Pg, PgValue};
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::{Array, Integer, Nullable};
use diesel::{AsExpression, FromSqlRow, Queryable};
use diesel_derive_newtype::DieselNewType;
use jiff::civil::{Date, Time};
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ids::{BatchId, BranchId, UserId};
use super::macros::define_integer;
use super::time::add_days;
use crate::error::{AppError, ErrorCode};

const SLOT_HORIZON_DAYS: i32 = 28;
const MINUTES_PER_DAY: i32 = 24 * 60;
const MINUTES_PER_WEEK: i32 = 7 * MINUTES_PER_DAY;

define_integer!(Capacity, 1..=500);
define_integer!(DurationMin, 5..=720);

/// ISO weekdays, 1 for Monday. At least one.
#[derive(
    Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(try_from = "Vec<i32>")]
#[diesel(sql_type = Array<Nullable<Integer>>)]
pub struct Weekdays(Vec<i32>);

impl TryFrom<Vec<i32>> for Weekdays {
    type Error = String;

    fn try_from(mut weekdays: Vec<i32>) -> Result<Self, String> {
        weekdays.sort_unstable();
        weekdays.dedup();
        if weekdays.is_empty() || weekdays.iter().any(|weekday| !(1..=7).contains(weekday)) {
            return Err("must hold at least one weekday, each between 1 and 7".to_owned());
        }
        Ok(Self(weekdays))
    }
}

impl ToSql<Array<Nullable<Integer>>, Pg> for Weekdays {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
        <Vec<i32> as ToSql<Array<Integer>, Pg>>::to_sql(&self.0, output)
    }
}

impl FromSql<Array<Nullable<Integer>>, Pg> for Weekdays {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        <Vec<i32> as FromSql<Array<Integer>, Pg>>::from_sql(value).map(Self)
    }
}

/// A wall-clock time as `HH:MM`.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, DieselNewType,
)]
#[serde(try_from = "Time", into = "String")]
#[schema(value_type = String)]
pub struct StartTime(Time);

impl TryFrom<Time> for StartTime {
    type Error = String;

    fn try_from(time: Time) -> Result<Self, String> {
        if time.second() != 0 || time.subsec_nanosecond() != 0 {
            return Err(format!("must be a whole minute, got {time}"));
        }
        Ok(Self(time))
    }
}

impl From<StartTime> for String {
    fn from(time: StartTime) -> Self {
        time.0.strftime("%H:%M").to_string()
    }
}

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BatchRecord {
    pub id: BatchId,
    pub branch_id: BranchId,
    pub name: String,
    pub trainer_id: UserId,
    pub weekdays: Weekdays,
    pub start_time: StartTime,
    pub duration_min: i32,
    pub capacity: i32,
    #[schema(required = true)]
    pub room: Option<String>,
    /// The last date that may have a slot; `null` while the batch has no end.
    #[schema(required = true)]
    pub end_date: Option<Date>,
    #[serde(skip)]
    pub generated_through: Date,
}

/// Another class needs the same trainer or room at the same time.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Clash {
    pub is_same_trainer: bool,
    pub batch_name: String,
}

impl From<Clash> for AppError {
    fn from(clash: Clash) -> Self {
        let (code, field) = if clash.is_same_trainer {
            (ErrorCode::TrainerClash, "trainerId")
        } else {
            (ErrorCode::RoomClash, "room")
        };
        Self::Clash {
            code,
            field,
            batch_name: clash.batch_name,
        }
    }
}

/// Returns the last date for which slots exist.
pub fn calculate_horizon(today: Date) -> Date {
    add_days(today, SLOT_HORIZON_DAYS)
}

impl BatchRecord {
    pub fn runs_on(&self, date: Date) -> bool {
        let weekday = date.weekday().to_monday_one_offset().into();
        self.weekdays.0.contains(&weekday) && self.end_date.is_none_or(|end_date| date <= end_date)
    }

    pub fn continues_beyond_slots(&self) -> bool {
        self.end_date
            .is_none_or(|end_date| end_date > self.generated_through)
    }

    /// Returns the start and end of the slot on `date`. A time that a clock change skips moves
    /// forward by the gap, and one that occurs twice is the first of the two.
    pub fn calculate_interval(
        &self,
        date: Date,
        time_zone: &TimeZone,
    ) -> Result<(Timestamp, Timestamp), jiff::Error> {
        let starts_at = time_zone.to_timestamp(date.to_datetime(self.start_time.0))?;
        let duration = SignedDuration::from_mins(self.duration_min.into());
        Ok((starts_at, starts_at + duration))
    }

    /// Compares the weekly patterns, whatever slots exist.
    pub fn find_clash(&self, other: &Self) -> Option<Clash> {
        let is_same_trainer = self.trainer_id == other.trainer_id;
        let is_shared = is_same_trainer || self.shares_room_with(other);
        (self.id != other.id && is_shared && self.overlaps(other)).then(|| Clash {
            is_same_trainer,
            batch_name: other.name.clone(),
        })
    }

    fn shares_room_with(&self, other: &Self) -> bool {
        let rooms = self.room.as_ref().zip(other.room.as_ref());
        self.branch_id == other.branch_id
            && rooms.is_some_and(|(own, other)| own.to_lowercase() == other.to_lowercase())
    }

    fn overlaps(&self, other: &Self) -> bool {
        self.iter_start_minutes().any(|start| {
            other.iter_start_minutes().any(|other_start| {
                (other_start - start).rem_euclid(MINUTES_PER_WEEK) < self.duration_min
                    || (start - other_start).rem_euclid(MINUTES_PER_WEEK) < other.duration_min
            })
        })
    }

    /// Yields each start as minutes since Monday 00:00.
    fn iter_start_minutes(&self) -> impl Iterator<Item = i32> {
        let time = self.start_time.0;
        let minute_of_day = i32::from(time.hour()) * 60 + i32::from(time.minute());
        let weekdays = self.weekdays.0.iter();
        weekdays.map(move |weekday| (weekday - 1) * MINUTES_PER_DAY + minute_of_day)
    }
}
