//! The secret in a member's pass.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;

use super::macros::define_text;

/// Lets the app tell a pass from any other QR code without a request.
const TOKEN_PREFIX: &str = "frontrack:";

define_text!(
    /// The text of a pass's QR code.
    CheckInToken,
    100
);

impl CheckInToken {
    pub fn generate() -> Self {
        let secret = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 16]>());
        Self(format!("{TOKEN_PREFIX}{secret}"))
    }
}
