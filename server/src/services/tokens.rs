//! Signs and verifies tokens, and hashes one-time codes.

use hmac::{Hmac, Mac};
use jiff::{SignedDuration, Timestamp};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::ids::{AccountId, SessionId};
use crate::error::{AppError, AppResult};

const ACCESS_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_mins(15);
pub const REFRESH_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_hours(60 * 24);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum TokenKind {
    Access,
    Refresh,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct Claims {
    pub kind: TokenKind,
    #[serde(rename = "sid")]
    pub session_id: SessionId,
    /// 1 at sign-in, and one more after each refresh.
    pub generation: i32,
    /// Makes two tokens of the same generation differ.
    #[serde(rename = "jti")]
    pub nonce: Uuid,
    #[serde(rename = "exp")]
    pub expires_at_second: i64,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_mac: Hmac<Sha256>,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        let mut validation = Validation::new(Algorithm::HS256);
        // jsonwebtoken reads the system time; `verify_token` compares with the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            code_mac: Hmac::new_from_slice(secret)?,
        })
    }

    pub fn issue_tokens(
        &self,
        session_id: SessionId,
        generation: i32,
        now: Timestamp,
    ) -> anyhow::Result<TokenPair> {
        let sign_token = |kind, lifetime: SignedDuration| {
            let claims = Claims {
                kind,
                session_id,
                generation,
                nonce: Uuid::new_v4(),
                expires_at_second: (now + lifetime).as_second(),
            };
            jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
        };
        Ok(TokenPair {
            access_token: sign_token(TokenKind::Access, ACCESS_TOKEN_LIFETIME)?,
            refresh_token: sign_token(TokenKind::Refresh, REFRESH_TOKEN_LIFETIME)?,
        })
    }

    pub fn verify_token(&self, token: &str, kind: TokenKind, now: Timestamp) -> AppResult<Claims> {
        let claims = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map_err(|error| AppError::unauthenticated(format!("token is invalid: {error}")))?
            .claims;
        if claims.kind != kind {
            let message = format!("token kind must be {kind:?}, got {:?}", claims.kind);
            return Err(AppError::unauthenticated(message));
        }
        if claims.expires_at_second <= now.as_second() {
            return Err(AppError::unauthenticated("token has expired"));
        }
        Ok(claims)
    }

    /// The hash is keyed, because a plain hash of six digits is reversed in a million tries.
    pub fn hash_code(&self, account_id: AccountId, code: &str) -> Vec<u8> {
        let mac = self.code_mac.clone();
        let mac = mac.chain_update(format!("code {account_id} {code}"));
        mac.finalize().into_bytes().to_vec()
    }
}
