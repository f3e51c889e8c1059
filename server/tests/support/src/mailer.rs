use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Mutex, PoisonError};

use anyhow::ensure;
use async_trait::async_trait;
use frontrack_server::domain::mail_messages::Mail;
use frontrack_server::gateways::mailer::Mailer;

/// Keeps mail in memory and logs each sign-in code.
#[derive(Default)]
pub struct MemoryMailer {
    sent: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl MemoryMailer {
    /// Returns the mail sent so far, newest first.
    pub fn list_mail(&self, to: Option<&str>) -> Vec<Mail> {
        let sent = self.sent.lock().unwrap_or_else(PoisonError::into_inner);
        sent.iter()
            .rev()
            .filter(|mail| to.is_none_or(|to| mail.to.as_str().eq_ignore_ascii_case(to)))
            .cloned()
            .collect()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

#[async_trait]
impl Mailer for MemoryMailer {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        let is_failing = self.is_failing.load(Ordering::Relaxed);
        ensure!(!is_failing, "simulated mail failure");
        if let Some(code) = find_sign_in_code(&mail.subject) {
            tracing::info!("Sign-in code for {}: {code}", mail.to);
        }
        let mut sent = self.sent.lock().unwrap_or_else(PoisonError::into_inner);
        sent.push(mail.clone());
        Ok(())
    }
}

pub fn find_sign_in_code(subject: &str) -> Option<&str> {
    let mut words = subject.split(' ');
    words.find(|word| word.len() == 6 && word.bytes().all(|byte| byte.is_ascii_digit()))
}
