//! The WebAuthn relying party: which apps may use passkeys, and the checks of both ceremonies.

use anyhow::{Context, ensure};
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use url::Url;
use utoipa::ToSchema;
use webauthn_rs::prelude::{Credential, Passkey, PublicKeyCredential, RegisterPublicKeyCredential};
use webauthn_rs::{Webauthn, WebauthnBuilder};

use super::ids::AccountId;

const ANDROID_PACKAGE_NAME: &str = "app.frontrack";
const FINGERPRINT_BYTE_COUNT: usize = 32;

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PasskeyPlatform {
    Android,
    Ios,
}

pub struct RelyingParty {
    webauthn: Webauthn,
    ios_app_id: Option<String>,
    android_fingerprints: Vec<String>,
}

pub struct Challenge {
    /// The `publicKey` options for the authenticator.
    pub options: Value,
    /// JSON that must stay on the server and be used once.
    pub state: String,
}

pub struct StoredCredential {
    pub id_hash: Vec<u8>,
    /// A serialized `Passkey` whose credential id is empty.
    pub json: String,
}

impl RelyingParty {
    /// `android_fingerprints` is a comma-separated list of SHA-256 certificate fingerprints.
    pub fn new(
        domain: &str,
        ios_app_id: Option<String>,
        android_fingerprints: Option<String>,
    ) -> anyhow::Result<Self> {
        ensure!(
            ios_app_id.is_some() || android_fingerprints.is_some(),
            "PASSKEY_DOMAIN requires PASSKEY_IOS_APP_ID or PASSKEY_ANDROID_FINGERPRINTS"
        );
        let domain_error = "PASSKEY_DOMAIN must be a lowercase host name such as gym.example.com";
        let origin = Url::parse(&format!("https://{domain}")).context(domain_error)?;
        let mut builder = WebauthnBuilder::new(domain, &origin).context(domain_error)?;
        let android_fingerprints: Vec<String> = (android_fingerprints.iter())
            .flat_map(|list| list.split(','))
            .map(|fingerprint| fingerprint.trim().to_uppercase())
            .collect();
        for fingerprint in &android_fingerprints {
            builder = builder.append_allowed_origin(&build_android_origin(fingerprint)?);
        }
        Ok(Self {
            webauthn: builder.rp_name("Frontrack").build()?,
            ios_app_id,
            android_fingerprints,
        })
    }

    pub fn list_platforms(&self) -> Vec<PasskeyPlatform> {
        let android = (!self.android_fingerprints.is_empty()).then_some(PasskeyPlatform::Android);
        let ios = self.ios_app_id.as_ref().map(|_| PasskeyPlatform::Ios);
        android.into_iter().chain(ios).collect()
    }

    pub fn build_apple_association(&self) -> Option<Value> {
        let app_id = self.ios_app_id.as_ref()?;
        Some(json!({"webcredentials": {"apps": [app_id]}}))
    }

    pub fn build_asset_links(&self) -> Option<Value> {
        (!self.android_fingerprints.is_empty()).then(|| {
            json!([{
                "relation": [
                    "delegate_permission/common.handle_all_urls",
                    "delegate_permission/common.get_login_creds",
                ],
                "target": {
                    "namespace": "android_app",
                    "package_name": ANDROID_PACKAGE_NAME,
                    "sha256_cert_fingerprints": self.android_fingerprints,
                },
            }])
        })
    }

    pub fn start_registration(
        &self,
        account_id: AccountId,
        email: &str,
    ) -> anyhow::Result<Challenge> {
        let (response, state) =
            (self.webauthn).start_passkey_registration(account_id.0, email, email, None)?;
        let mut options = serde_json::to_value(response.public_key)?;
        // Sign-in lists no credential ids, and Android syncs only a resident key.
        options["authenticatorSelection"]["residentKey"] = json!("required");
        options["authenticatorSelection"]["requireResidentKey"] = json!(true);
        let state = serde_json::to_string(&state)?;
        Ok(Challenge { options, state })
    }

    pub fn finish_registration(
        &self,
        state: &str,
        credential: &Value,
    ) -> anyhow::Result<StoredCredential> {
        let credential = RegisterPublicKeyCredential::deserialize(credential)?;
        let state = serde_json::from_str(state)?;
        let passkey = (self.webauthn).finish_passkey_registration(&credential, &state)?;
        Ok(StoredCredential {
            id_hash: hash_credential_id(passkey.cred_id()),
            json: serialize_without_id(passkey)?,
        })
    }

    /// The challenge allows any credential: the phone offers its passkeys for the domain.
    pub fn start_authentication(&self) -> anyhow::Result<Challenge> {
        let (response, state) = self.webauthn.start_discoverable_authentication()?;
        Ok(Challenge {
            options: serde_json::to_value(response.public_key)?,
            state: serde_json::to_string(&state)?,
        })
    }

    /// `stored_json` must be the credential found by the hash of the assertion's credential id.
    /// Returns it with the new signature counter.
    pub fn finish_authentication(
        &self,
        state: &str,
        assertion: &PublicKeyCredential,
        stored_json: &str,
    ) -> anyhow::Result<String> {
        let mut passkey =
            replace_credential_id(serde_json::from_str(stored_json)?, &assertion.raw_id);
        let state = serde_json::from_str(state)?;
        let result =
            (self.webauthn).finish_discoverable_authentication_v2(assertion, state, &passkey)?;
        passkey.update_credential(&result);
        serialize_without_id(passkey)
    }
}

pub fn hash_credential_id(credential_id: &[u8]) -> Vec<u8> {
    Sha256::digest(credential_id).to_vec()
}

fn serialize_without_id(passkey: Passkey) -> anyhow::Result<String> {
    Ok(serde_json::to_string(&replace_credential_id(passkey, &[]))?)
}

fn replace_credential_id(passkey: Passkey, credential_id: &[u8]) -> Passkey {
    let mut credential = Credential::from(passkey);
    credential.cred_id = credential_id.to_vec();
    credential.into()
}

/// Returns the origin that Android reports for an app signed with this certificate.
fn build_android_origin(fingerprint: &str) -> anyhow::Result<Url> {
    let bytes: Option<Vec<u8>> = (fingerprint.split(':'))
        .map(|digits| u8::from_str_radix(digits, 16).ok())
        .collect();
    let bytes = bytes.filter(|bytes| bytes.len() == FINGERPRINT_BYTE_COUNT);
    let bytes = bytes.with_context(|| {
        format!(
            "PASSKEY_ANDROID_FINGERPRINTS must hold {FINGERPRINT_BYTE_COUNT} hexadecimal bytes \
             separated by colons, got {fingerprint}"
        )
    })?;
    let hash = URL_SAFE_NO_PAD.encode(bytes);
    Ok(Url::parse(&format!("android:apk-key-hash:{hash}"))?)
}
