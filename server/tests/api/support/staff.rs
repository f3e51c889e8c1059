use super::*;

impl TestGym {
    /// Invites `email` as staff of the first branch, unless `overrides` say otherwise.
    pub async fn invite_user(&self, email: &str, overrides: Value) -> Reply {
        let defaults =
            json!({"email": email, "name": "Sam", "role": "staff", "branchIds": [self.branch_id]});
        self.admin
            .post("/users", merge_json(defaults, overrides))
            .await
    }

    pub async fn update_user(&self, user: &Value, body: Value) -> Reply {
        self.admin
            .patch(&format!("/users/{}", get_id(user)), body)
            .await
    }

    pub async fn rename_branch(&self, name: &str) -> Reply {
        let path = format!("/branches/{}", self.branch_id);
        self.admin.put(&path, json!({"name": name})).await
    }

    pub async fn update_settings(&self, body: Value) -> Reply {
        self.admin.patch("/gym/settings", body).await
    }

    /// Returns `[action, subject, oldValue, newValue]` of each entry of `category`, oldest first.
    pub async fn list_audit_changes(&self, category: &str) -> Value {
        let entries = self
            .admin
            .list(&format!("/audit-entries?category={category}"))
            .await;
        let fields = ["action", "subject", "oldValue", "newValue"];
        let changes = entries.iter().rev();
        changes
            .map(|entry| json!(fields.map(|field| &entry[field])))
            .collect()
    }
}
