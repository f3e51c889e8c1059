use frontrack_server::jobs::{Trigger, list_jobs, run_jobs};

use super::TestServer;

impl TestServer {
    /// Does what `frontrack-server run-jobs` does, at the test clock's time.
    pub async fn run_jobs(&self) {
        let jobs = list_jobs();
        run_jobs(&self.state, &jobs, Trigger::Command)
            .await
            .unwrap();
    }

    /// Does what one tick of the scheduler does, at the test clock's time.
    pub async fn run_scheduler_tick(&self) {
        let jobs = list_jobs();
        run_jobs(&self.state, &jobs, Trigger::Scheduler)
            .await
            .unwrap();
    }
}
