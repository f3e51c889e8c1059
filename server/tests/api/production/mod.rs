//! Tests of the production binary, run as a child process with real SMTP and the system clock.

mod deployment;
mod faults;
mod logs;
mod process;
mod smtp_sink;
mod startup;
mod upgrade;

use std::time::{Duration, Instant};

/// Ends a test that hangs. It is far above what a slow machine needs.
const TIMEOUT: Duration = Duration::from_secs(120);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

async fn wait_until(description: &str, mut is_done: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + TIMEOUT;
    while !is_done().await {
        assert!(Instant::now() < deadline, "timed out until {description}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
