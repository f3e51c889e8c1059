use super::*;

impl TestGym {
    /// Saves `member` with the fields of `changes`.
    pub async fn update_member(&self, member: &Value, changes: Value) -> Value {
        let path = format!("/members/{}", get_id(member));
        let body = merge_json(member.clone(), changes);
        self.admin.put(&path, body).await.expect_ok()
    }

    pub async fn delete_member(&self, member: &Value) {
        let path = format!("/members/{}", get_id(member));
        self.admin.delete(&path).await.expect_ok();
    }

    pub async fn restore_member(&self, member: &Value) -> Reply {
        let path = format!("/members/{}/restoration", get_id(member));
        self.admin.post(&path, json!({})).await
    }

    pub async fn list_member_attendance(&self, member: &Value) -> Vec<Value> {
        let path = format!("/attendance?memberId={}", get_id(member));
        self.admin.list(&path).await
    }

    pub async fn undo_check_in(&self, attendance: &Value) {
        let path = format!("/attendance/{}/undo", get_id(attendance));
        self.admin.post(&path, json!({})).await.expect_ok();
    }
}
