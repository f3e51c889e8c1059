//! Creating notifications. Each is stored in the in-app list, pushed after the commit, and
//! e-mailed unless an app acknowledges it first.

use jiff::SignedDuration;

use super::transaction::Transaction;
use crate::db;
use crate::db::MAX_ROWS_PER_INSERT;
use crate::db::mail_outbox::OutboxEntry;
use crate::db::notifications::NewNotification;
use crate::domain::gyms::Gym;
use crate::domain::ids::{GymId, MemberId, NotificationId, UserId};
use crate::domain::notifications::{DeliveryChannel, NotificationContent, NotificationKind};
use crate::error::AppResult;
use crate::gateways::push::PushMessage;

const ACKNOWLEDGEMENT_TIMEOUT: SignedDuration = SignedDuration::from_mins(1);

#[derive(Debug, Clone, Copy)]
pub enum Recipient {
    /// `user_id` is `None` for a member with no e-mail address.
    Member {
        member_id: MemberId,
        user_id: Option<UserId>,
    },
    /// `member_id` is the member whom the notification is about.
    Employee {
        user_id: UserId,
        member_id: Option<MemberId>,
    },
}

#[derive(Debug, Clone, Copy)]
pub struct NotificationDraft<'a> {
    pub id: NotificationId,
    pub recipient: Recipient,
    pub content: NotificationContent<'a>,
}

/// Notifies each of `member_ids` once. Deleted members are skipped, and no member lock is needed.
pub async fn notify_members(
    transaction: &Transaction,
    gym: &Gym,
    member_ids: &[MemberId],
    content: NotificationContent<'_>,
) -> AppResult<()> {
    let members = db::notifications::list_member_users(transaction, gym.id, member_ids).await?;
    let drafts: Vec<_> = members
        .into_iter()
        .map(|(member_id, user_id)| NotificationDraft {
            id: NotificationId::generate(),
            recipient: Recipient::Member { member_id, user_id },
            content,
        })
        .collect();
    send_notifications(transaction, gym, &drafts).await
}

/// Notifies admins, staff or trainers. `member_id` is the member whom `content` is about.
pub async fn notify_employees(
    transaction: &Transaction,
    gym: &Gym,
    user_ids: &[UserId],
    member_id: Option<MemberId>,
    content: NotificationContent<'_>,
) -> AppResult<()> {
    let drafts: Vec<_> = user_ids
        .iter()
        .map(|&user_id| NotificationDraft {
            id: NotificationId::generate(),
            recipient: Recipient::Employee { user_id, member_id },
            content,
        })
        .collect();
    send_notifications(transaction, gym, &drafts).await
}

/// Queues the e-mail that tells an admin, a staff user or a trainer how to sign in.
pub async fn queue_invitation(
    transaction: &Transaction,
    gym_id: GymId,
    user_id: UserId,
) -> AppResult<()> {
    let entry = OutboxEntry {
        invited_user_id: Some(user_id),
        ..OutboxEntry::new(gym_id, transaction.now)
    };
    db::mail_outbox::insert_entries(transaction, &[entry]).await
}

pub async fn send_notifications(
    transaction: &Transaction,
    gym: &Gym,
    drafts: &[NotificationDraft<'_>],
) -> AppResult<()> {
    for batch in drafts.chunks(MAX_ROWS_PER_INSERT) {
        let (mut rows, mut outbox_entries) = (Vec::new(), Vec::new());
        for draft in batch {
            let mut row = build_row(transaction, gym, draft);
            if let Some(user_id) = get_user_id(draft.recipient) {
                transaction.queue_push(PushMessage {
                    gym_id: gym.id,
                    user_id,
                    title: row.title.clone(),
                    body: row.body.clone(),
                });
                // A desk alert is of no use by the time an e-mail is read.
                if row.kind != NotificationKind::CheckInFlagged {
                    row.channel = DeliveryChannel::Pending;
                    outbox_entries.push(OutboxEntry {
                        notification_id: Some(row.id),
                        next_attempt_at: transaction.now + ACKNOWLEDGEMENT_TIMEOUT,
                        ..OutboxEntry::new(gym.id, transaction.now)
                    });
                }
            }
            rows.push(row);
        }
        db::notifications::insert_notifications(transaction, &rows).await?;
        db::mail_outbox::insert_entries(transaction, &outbox_entries).await?;
    }
    Ok(())
}

fn get_user_id(recipient: Recipient) -> Option<UserId> {
    match recipient {
        Recipient::Member { user_id, .. } => user_id,
        Recipient::Employee { user_id, .. } => Some(user_id),
    }
}

fn build_row(
    transaction: &Transaction,
    gym: &Gym,
    draft: &NotificationDraft<'_>,
) -> NewNotification {
    let (user_id, member_id) = match draft.recipient {
        Recipient::Member { member_id, .. } => (None, Some(member_id)),
        Recipient::Employee { user_id, member_id } => (Some(user_id), member_id),
    };
    let today = gym.to_local_date(transaction.now);
    let text = draft.content.build_text(gym, today);
    let slot = draft.content.get_slot();
    NewNotification {
        gym_id: gym.id,
        id: draft.id,
        user_id,
        member_id,
        kind: text.kind,
        title: text.title,
        body: text.body,
        slot_id: slot.map(|slot| slot.id),
        slot_date: slot.map(|slot| gym.to_local_date(slot.starts_at)),
        channel: DeliveryChannel::None,
        created_at: transaction.now,
    }
}
