use diesel::dsl::sql;
use diesel::sql_types::Text;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};

use super::TestServer;

impl TestServer {
    pub async fn execute_sql(&self, statements: &str) {
        let mut connection = self.state.get_connection().await.unwrap();
        connection.batch_execute(statements).await.unwrap();
    }

    /// Returns the single value of `query` as text.
    pub async fn query_text(&self, query: &str) -> String {
        let mut connection = self.state.get_connection().await.unwrap();
        let select = diesel::select(sql::<Text>(&format!("coalesce(({query})::text, '')")));
        select.get_result(&mut connection).await.unwrap()
    }
}
