//! Exact amounts with two decimals.

use std::fmt;
use std::iter::Sum;
use std::ops::{Add, AddAssign, Neg, Sub, SubAssign};
use std::str::FromStr;

use diesel_derive_newtype::DieselNewType;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, Type};

use super::macros::impl_schema;

/// The integer digits of a `numeric(10, 2)` column.
const MAX_INTEGER_DIGITS: usize = 8;

/// A signed amount in the gym's currency. A string with two decimals in JSON.
#[derive(
    Debug,
    Clone,
    Copy,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    DieselNewType,
)]
#[serde(try_from = "String", into = "String")]
pub struct Money(Decimal);

impl_schema!(Money, build_amount_schema(r"^-?[0-9]+(\.[0-9]{1,2})?$"));

impl Money {
    pub const ZERO: Self = Self(Decimal::ZERO);

    pub fn from_cents(cents: i64) -> Self {
        Self(Decimal::new(cents, 2))
    }

    pub fn is_positive(self) -> bool {
        self > Self::ZERO
    }

    /// Returns `self × numerator / denominator`, with halves rounded away from zero.
    pub fn prorate(self, numerator: impl Into<Decimal>, denominator: impl Into<Decimal>) -> Self {
        let exact = self.0 * numerator.into() / denominator.into();
        Self(exact.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero))
    }
}

impl FromStr for Money {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let has_digits = |part: &str, max_count: usize| {
            (1..=max_count).contains(&part.len()) && part.bytes().all(|byte| byte.is_ascii_digit())
        };
        let unsigned = text.strip_prefix('-').unwrap_or(text);
        let (integer, fraction) = unsigned.split_once('.').unwrap_or((unsigned, "0"));
        if !has_digits(integer, MAX_INTEGER_DIGITS) || !has_digits(fraction, 2) {
            return Err(format!(
                "must be a decimal with at most {MAX_INTEGER_DIGITS} digits and 2 decimals"
            ));
        }
        text.parse().map(Self).map_err(|error| error.to_string())
    }
}

impl TryFrom<String> for Money {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        text.parse()
    }
}

impl fmt::Display for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        // `normalize` removes the sign of a negative zero.
        write!(formatter, "{:.2}", self.0.normalize())
    }
}

impl From<Money> for String {
    fn from(amount: Money) -> Self {
        amount.to_string()
    }
}

impl Add for Money {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0 + other.0)
    }
}

impl Sub for Money {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self(self.0 - other.0)
    }
}

impl Neg for Money {
    type Output = Self;

    fn neg(self) -> Self {
        Self::ZERO - self
    }
}

impl AddAssign for Money {
    fn add_assign(&mut self, other: Self) {
        self.0 += other.0;
    }
}

impl SubAssign for Money {
    fn sub_assign(&mut self, other: Self) {
        self.0 -= other.0;
    }
}

impl Sum for Money {
    fn sum<I: Iterator<Item = Self>>(amounts: I) -> Self {
        amounts.fold(Self::ZERO, Add::add)
    }
}

/// Declares a request amount that must satisfy `$is_valid`.
macro_rules! define_amount {
    ($(#[$attribute:meta])* $name:ident, $is_valid:expr, $requirement:literal) => {
        $(#[$attribute])*
        #[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
        #[serde(try_from = "Money")]
        pub struct $name(Money);

        impl_schema!($name, build_amount_schema(r"^[0-9]{1,8}(\.[0-9]{1,2})?$"));

        impl $name {
            pub fn get(self) -> Money {
                self.0
            }
        }

        impl TryFrom<Money> for $name {
            type Error = String;

            fn try_from(amount: Money) -> Result<Self, String> {
                if $is_valid(amount) {
                    Ok(Self(amount))
                } else {
                    Err(format!("must be {}, got {amount}", $requirement))
                }
            }
        }
    };
}

define_amount!(
    /// A payment or a refund.
    PositiveAmount,
    Money::is_positive,
    "above 0"
);
define_amount!(
    /// A price, a discount or the amount paid with a sale.
    NonNegativeAmount,
    |amount| amount >= Money::ZERO,
    "0 or more"
);

fn build_amount_schema(pattern: &str) -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .pattern(Some(pattern))
}

/// A percentage from 0 to 100 with at most two decimals. Prices include the tax.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, DieselNewType)]
#[serde(try_from = "Money", into = "Money")]
pub struct TaxRate(Decimal);

impl_schema!(TaxRate, build_amount_schema(r"^[0-9]{1,3}(\.[0-9]{1,2})?$"));

impl TaxRate {
    /// Returns the tax that `gross_amount` includes.
    pub fn calculate_tax(self, gross_amount: Money) -> Money {
        gross_amount.prorate(self.0, Decimal::ONE_HUNDRED + self.0)
    }
}

impl TryFrom<Money> for TaxRate {
    type Error = String;

    fn try_from(percentage: Money) -> Result<Self, String> {
        if (Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(&percentage.0) {
            Ok(Self(percentage.0))
        } else {
            Err(format!("must be between 0 and 100, got {percentage}"))
        }
    }
}

impl From<TaxRate> for Money {
    fn from(rate: TaxRate) -> Self {
        Self(rate.0)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::parse_money;

    #[test]
    fn display_always_has_two_decimals() {
        assert_eq!(parse_money("10").to_string(), "10.00");
        assert_eq!(parse_money("-0.5").to_string(), "-0.50");
    }

    #[test]
    fn display_drops_the_sign_of_zero() {
        assert_eq!(parse_money("-0.00").to_string(), "0.00");
    }

    #[test]
    fn parse_rejects_anything_but_a_plain_decimal() {
        for text in ["10.005", "1e3", "1_0", "", ".5", "5.", "+5", "123456789"] {
            assert!(text.parse::<Money>().is_err(), "{text} was accepted");
        }
    }

    #[test]
    fn sum_is_exact() {
        assert_eq!(
            parse_money("179.99") + parse_money("69.99") - parse_money("249.98"),
            Money::ZERO
        );
    }

    #[test]
    fn prorate_rounds_halves_away_from_zero() {
        assert_eq!(parse_money("0.05").prorate(1, 2), parse_money("0.03"));
        assert_eq!(parse_money("-0.05").prorate(1, 2), parse_money("-0.03"));
    }

    #[test]
    fn tax_is_included_in_the_gross_amount() {
        let rate = TaxRate::try_from(parse_money("5")).unwrap();
        assert_eq!(
            rate.calculate_tax(parse_money("1500")),
            parse_money("71.43")
        );
    }
}
