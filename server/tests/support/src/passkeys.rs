//! A software authenticator that substitutes for a phone's, in the preview and in tests.

use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use anyhow::anyhow;
use frontrack_server::domain::passkeys::RelyingParty;
use serde_json::{Value, json};
use webauthn_authenticator_rs::AuthenticatorBackend;
use webauthn_authenticator_rs::softpasskey::SoftPasskey;

pub const IOS_ORIGIN: &str = "https://frontrack.test";
const DOMAIN: &str = "frontrack.test";
const IOS_APP_ID: &str = "DEVTEAM000.app.frontrack";
const TIMEOUT_MS: u32 = 60_000;

/// The Android certificate's fingerprint is the byte 0xFB, 32 times.
pub fn build_relying_party() -> anyhow::Result<Arc<RelyingParty>> {
    let fingerprint = ["FB"; 32].join(":");
    RelyingParty::new(DOMAIN, Some(IOS_APP_ID.to_owned()), Some(fingerprint)).map(Arc::new)
}

/// Holds private keys in memory and always reports the user as verified.
pub struct SoftwareAuthenticator(Mutex<SoftPasskey>);

impl Default for SoftwareAuthenticator {
    fn default() -> Self {
        Self(Mutex::new(SoftPasskey::new(true)))
    }
}

impl SoftwareAuthenticator {
    pub fn create_credential(&self, origin: &str, mut options: Value) -> anyhow::Result<Value> {
        // SoftPasskey has no resident keys; the caller remembers the credential id instead.
        options["authenticatorSelection"]["requireResidentKey"] = json!(false);
        let options = serde_json::from_value(options)?;
        let credential = (self.lock_keys())
            .perform_register(origin.parse()?, options, TIMEOUT_MS)
            .map_err(|error| anyhow!("cannot create a credential: {error:?}"))?;
        Ok(serde_json::to_value(credential)?)
    }

    pub fn create_assertion(
        &self,
        origin: &str,
        credential_id: &str,
        mut options: Value,
    ) -> anyhow::Result<Value> {
        options["allowCredentials"] = json!([{"type": "public-key", "id": credential_id}]);
        let options = serde_json::from_value(options)?;
        let assertion = (self.lock_keys())
            .perform_auth(origin.parse()?, options, TIMEOUT_MS)
            .map_err(|error| anyhow!("cannot sign with {credential_id}: {error:?}"))?;
        Ok(serde_json::to_value(assertion)?)
    }

    fn lock_keys(&self) -> MutexGuard<'_, SoftPasskey> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
