//! The wording of every e-mail. Messages are plain text, so nothing that a user typed is markup.

use jiff::SignedDuration;
use serde::Serialize;

use super::access::Role;
use super::contact::Email;
use super::notifications::{NotificationKind, NotificationText};
use super::text::collapse_whitespace;

#[derive(Debug, Clone, Serialize)]
pub struct Mail {
    pub to: Email,
    pub subject: String,
    pub text: String,
}

pub struct Addressee {
    pub email: Email,
    pub name: String,
}

impl Mail {
    fn new(to: &Email, subject: &str, paragraphs: &[&str]) -> Self {
        Self {
            to: to.clone(),
            // Names may contain line breaks, which a header must not.
            subject: collapse_whitespace(subject),
            text: paragraphs.join("\n\n") + "\n",
        }
    }
}

pub fn build_code_mail(to: &Email, code: &str, lifetime: SignedDuration) -> Mail {
    Mail::new(
        to,
        &format!("{code} is your Frontrack code"),
        &[
            "Enter this code in the Frontrack app to sign in:",
            code,
            &format!(
                "It works once and expires in {} minutes. Keep it to yourself: your gym will \
                 never ask you for it.",
                lifetime.as_mins()
            ),
            "If you didn't ask for a code, you can ignore this e-mail. Nobody can sign in \
             without it.",
        ],
    )
}

pub fn build_invitation_mail(gym_name: &str, to: &Addressee, role: Role) -> Mail {
    let role_description = match role {
        Role::Admin => "as an admin. You can manage members, plans, staff and reports",
        Role::Staff => {
            "as front desk staff. You can add members, take payments and check people in"
        }
        Role::Trainer => "as a trainer. You can see your classes and mark who came",
        Role::Member => "as a member. You can see your plan and book classes",
    };
    Mail::new(
        &to.email,
        &format!("Join {gym_name} on Frontrack"),
        &[
            &build_greeting(to),
            &format!("{gym_name} has added you to Frontrack {role_description}."),
            &format!(
                "To get started:\n\
                 1. Install the Frontrack app on your phone.\n\
                 2. Enter this address: {}\n\
                 3. Enter the 6-digit code that we e-mail you. There is no password.",
                to.email
            ),
            "If you weren't expecting this, you can ignore this e-mail.",
        ],
    )
}

pub fn build_notification_mail(gym_name: &str, to: &Addressee, text: &NotificationText) -> Mail {
    let next_step = match text.kind {
        NotificationKind::Due => {
            "Your payments and receipts are in the Frontrack app. If you have just paid, thank \
             you, and please ignore this reminder."
        }
        NotificationKind::Renewal => {
            "Renewing early costs you no days: a new plan starts when this one ends."
        }
        NotificationKind::ClassCancelled | NotificationKind::BranchClosed => {
            "We're sorry about the change. The other classes are in the Frontrack app."
        }
        _ => "Your schedule is in the Frontrack app.",
    };
    Mail::new(
        &to.email,
        &format!("{gym_name}: {}", text.title),
        &[
            &build_greeting(to),
            &format!("{}. {}", text.title, text.body),
            next_step,
            &format!("See you soon,\n{gym_name}"),
            "-- \nTo choose which e-mails you get, sign in to the Frontrack app with this \
             address and open Notification settings.",
        ],
    )
}

fn build_greeting(to: &Addressee) -> String {
    let first_name = to.name.split_whitespace().next().unwrap_or_default();
    format!("Hi {first_name},")
}
