use frontrack_server::db::connection::DatabaseUrl;
use frontrack_server::db::migrations::run_migrations;
use frontrack_test_support::database::{
    connect_to_server, create_database, drop_database, read_database_url,
};

/// A database of its own for one test, dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: DatabaseUrl,
}

impl TestDatabase {
    pub async fn create_empty() -> Self {
        let server_url = read_database_url().unwrap();
        let name = format!("frontrack_test_{}", uuid::Uuid::new_v4().simple());
        let mut server = connect_to_server(&server_url).await.unwrap();
        create_database(&mut server, &name, "template0")
            .await
            .unwrap();
        let url = server_url.with_database(&name);
        Self { name, url }
    }

    pub async fn create_migrated() -> Self {
        let database = Self::create_empty().await;
        run_migrations(&database.url).await.unwrap();
        database
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        tokio::task::block_in_place(|| {
            tokio::runtime::Handle::current().block_on(async {
                let mut server = connect_to_server(&self.url).await.unwrap();
                drop_database(&mut server, &self.name).await.unwrap();
            });
        });
    }
}
