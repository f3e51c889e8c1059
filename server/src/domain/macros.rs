//! Macros that declare a value type once for JSON, OpenAPI and SQL.

/// Declares a UUID newtype.
macro_rules! define_id {
    ($($name:ident),+ $(,)?) => {$(
        #[derive(
            Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash,
            serde::Serialize, serde::Deserialize, utoipa::ToSchema,
            diesel_derive_newtype::DieselNewType,
        )]
        pub struct $name(pub uuid::Uuid);

        impl $name {
            pub fn generate() -> Self {
                Self(uuid::Uuid::now_v7())
            }
        }

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                self.0.fmt(formatter)
            }
        }
    )+};
}

/// Declares an enum that is snake_case text in JSON and in a `text` column.
macro_rules! define_text_enum {
    ($(#[$attribute:meta])* $name:ident { $($variants:tt)+ }) => {
        $(#[$attribute])*
        #[derive(
            Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash,
            serde::Serialize, serde::Deserialize, utoipa::ToSchema,
            strum::EnumString, strum::IntoStaticStr, strum::Display,
            diesel::AsExpression, diesel::FromSqlRow,
        )]
        #[serde(rename_all = "snake_case")]
        #[strum(serialize_all = "snake_case")]
        #[diesel(sql_type = diesel::sql_types::Text)]
        pub enum $name { $($variants)+ }

        impl diesel::serialize::ToSql<diesel::sql_types::Text, diesel::pg::Pg> for $name {
            fn to_sql<'b>(
                &'b self,
                output: &mut diesel::serialize::Output<'b, '_, diesel::pg::Pg>,
            ) -> diesel::serialize::Result {
                let text: &'static str = self.into();
                <str as diesel::serialize::ToSql<diesel::sql_types::Text, _>>::to_sql(text, output)
            }
        }

        impl diesel::deserialize::FromSql<diesel::sql_types::Text, diesel::pg::Pg> for $name {
            fn from_sql(value: diesel::pg::PgValue<'_>) -> diesel::deserialize::Result<Self> {
                Ok(std::str::from_utf8(value.as_bytes())?.parse()?)
            }
        }
    };
}

/// Implements `ToSchema` for `$name` from an `ObjectBuilder`.
macro_rules! impl_schema {
    ($name:ident, $builder:expr) => {
        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                $builder.into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

/// Declares a `String` newtype whose only constructor is `$parse: fn(&str) -> Result<String, String>`.
/// Its length in characters is between 1 and `$max_length`.
macro_rules! define_parsed_text {
    ($(#[$attribute:meta])* $name:ident, $max_length:expr, $parse:expr) => {
        $(#[$attribute])*
        #[derive(
            Debug, Clone, PartialEq, Eq, Hash, serde::Serialize, serde::Deserialize,
            diesel_derive_newtype::DieselNewType,
        )]
        #[serde(try_from = "String")]
        pub struct $name(String);

        impl $name {
            pub const MAX_LENGTH: usize = $max_length;

            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl std::str::FromStr for $name {
            type Err = String;

            fn from_str(text: &str) -> Result<Self, String> {
                $parse($crate::domain::text::trim_text(text, Self::MAX_LENGTH)?).map(Self)
            }
        }

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                text.parse()
            }
        }

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                self.0.fmt(formatter)
            }
        }

        $crate::domain::macros::impl_schema!(
            $name,
            utoipa::openapi::ObjectBuilder::new()
                .schema_type(utoipa::openapi::Type::String)
                .min_length(Some(1))
                .max_length(Some($name::MAX_LENGTH))
        );
    };
}

/// Declares trimmed free text of 1 to `$max_length` characters.
macro_rules! define_text {
    ($(#[$attribute:meta])* $name:ident, $max_length:expr) => {
        $crate::domain::macros::define_parsed_text!(
            $(#[$attribute])* $name, $max_length, |text: &str| Ok(text.to_owned())
        );
    };
}

/// Declares an `i32` newtype limited to `$min..=$max`.
macro_rules! define_integer {
    ($(#[$attribute:meta])* $name:ident, $min:literal..=$max:literal) => {
        $(#[$attribute])*
        #[derive(
            Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash,
            serde::Serialize, serde::Deserialize, diesel_derive_newtype::DieselNewType,
        )]
        #[serde(try_from = "i32")]
        pub struct $name(i32);

        impl $name {
            pub fn get(self) -> i32 {
                self.0
            }
        }

        impl TryFrom<i32> for $name {
            type Error = String;

            fn try_from(value: i32) -> Result<Self, String> {
                if ($min..=$max).contains(&value) {
                    Ok(Self(value))
                } else {
                    Err(format!("must be between {} and {}, got {value}", $min, $max))
                }
            }
        }

        $crate::domain::macros::impl_schema!(
            $name,
            utoipa::openapi::ObjectBuilder::new()
                .schema_type(utoipa::openapi::Type::Integer)
                .minimum(Some($min))
                .maximum(Some($max))
        );
    };
}

pub(crate) use {
    define_id, define_integer, define_parsed_text, define_text, define_text_enum, impl_schema,
};
