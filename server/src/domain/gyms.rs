//! A gym's settings.

use diesel::deserialize::{self, FromSql};
use diesel::pg::{Pg, PgValue};
use diesel::serialize::{self, Output, ToSql};
use diesel::sql_types::Text;
use diesel::{AsExpression, FromSqlRow, Queryable};
use jiff::Timestamp;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa::openapi::{ObjectBuilder, Type};

use super::contact::CountryCode;
use super::ids::GymId;
use super::macros::{define_parsed_text, impl_schema};
use super::money::TaxRate;
use super::text::build_search_key;

const RECEIPT_PREFIX_LENGTH: usize = 4;
const FALLBACK_RECEIPT_PREFIX: &str = "GYM";

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Gym {
    pub id: GymId,
    pub name: String,
    pub currency: Currency,
    pub timezone: GymTimeZone,
    pub country_code: CountryCode,
    #[schema(required = true)]
    pub address: Option<String>,
    #[schema(required = true)]
    pub tax_id: Option<String>,
    #[schema(required = true)]
    pub tax_rate: Option<TaxRate>,
    pub receipt_prefix: String,
    pub reminder_lead_days: i32,
    pub cancel_cutoff_hours: i32,
    pub auto_check_out_hours: i32,
    pub created_at: Timestamp,
}

impl Gym {
    pub fn time_zone(&self) -> &TimeZone {
        &self.timezone.zone
    }

    pub fn to_local_date(&self, time: Timestamp) -> Date {
        self.time_zone().to_datetime(time).date()
    }

    /// Returns the first instant of `date` in the gym's time zone.
    pub fn to_start_of_day(&self, date: Date) -> Result<Timestamp, jiff::Error> {
        self.time_zone().to_timestamp(date.into())
    }
}

define_parsed_text!(
    /// An ISO 4217 code.
    Currency,
    3,
    |text: &str| match iso_currency::Currency::from_code(&text.to_uppercase()) {
        Some(currency) => Ok(currency.code().to_owned()),
        None => Err(format!("must be an ISO 4217 code, got {text}")),
    }
);

/// An IANA time zone name.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[serde(try_from = "String", into = "String")]
#[diesel(sql_type = Text)]
pub struct GymTimeZone {
    name: String,
    zone: TimeZone,
}

impl_schema!(GymTimeZone, ObjectBuilder::new().schema_type(Type::String));

impl TryFrom<String> for GymTimeZone {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let build_error = || "must be an IANA time zone name".to_owned();
        let zone = TimeZone::get(&text).map_err(|_| build_error())?;
        let name = zone.iana_name().ok_or_else(build_error)?.to_owned();
        Ok(Self { name, zone })
    }
}

impl From<GymTimeZone> for String {
    fn from(time_zone: GymTimeZone) -> Self {
        time_zone.name
    }
}

impl ToSql<Text, Pg> for GymTimeZone {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Pg>) -> serialize::Result {
        <String as ToSql<Text, Pg>>::to_sql(&self.name, output)
    }
}

impl FromSql<Text, Pg> for GymTimeZone {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(<String as FromSql<Text, Pg>>::from_sql(value)?.try_into()?)
    }
}

/// Derives the initial receipt prefix: "Ironworks Gym" gives "IRON".
pub fn derive_receipt_prefix(gym_name: &str) -> String {
    let prefix: String = build_search_key(gym_name)
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .take(RECEIPT_PREFIX_LENGTH)
        .collect();
    if prefix.is_empty() {
        FALLBACK_RECEIPT_PREFIX.to_owned()
    } else {
        prefix.to_uppercase()
    }
}
