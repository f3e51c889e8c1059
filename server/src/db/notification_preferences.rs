use super::prelude::*;
use super::schema::notification_preferences;
use crate::domain::ids::{GymId, UserId};
use crate::domain::notifications::NotificationPreferences;

impl_selectable!(
    NotificationPreferences,
    notification_preferences {
        due_emails,
        renewal_emails,
        class_emails,
        expiry_alerts,
        class_alerts,
    }
);

pub async fn find_preferences(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
) -> AppResult<NotificationPreferences> {
    Ok(notification_preferences::table
        .find((gym_id, user_id))
        .select(NotificationPreferences::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .unwrap_or_default())
}

pub async fn save_preferences(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
    preferences: NotificationPreferences,
) -> AppResult<()> {
    let key = (
        notification_preferences::gym_id.eq(gym_id),
        notification_preferences::user_id.eq(user_id),
    );
    let columns = (
        notification_preferences::due_emails.eq(preferences.due_emails),
        notification_preferences::renewal_emails.eq(preferences.renewal_emails),
        notification_preferences::class_emails.eq(preferences.class_emails),
        notification_preferences::expiry_alerts.eq(preferences.expiry_alerts),
        notification_preferences::class_alerts.eq(preferences.class_alerts),
    );
    diesel::insert_into(notification_preferences::table)
        .values((key, columns))
        .on_conflict(notification_preferences::table.primary_key())
        .do_update()
        .set(columns)
        .execute(&mut connection)
        .await?;
    Ok(())
}
