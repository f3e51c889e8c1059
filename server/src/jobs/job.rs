use std::panic::AssertUnwindSafe;

use anyhow::anyhow;
use futures_util::FutureExt;
use futures_util::future::LocalBoxFuture;
use jiff::civil::Date;

use crate::domain::gyms::Gym;
use crate::error::AppResult;
use crate::services::state::AppState;

/// What started a run.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Trigger {
    Scheduler,
    /// `frontrack-server run-jobs`.
    Command,
}

pub struct JobContext {
    pub state: AppState,
    pub gym: Gym,
    /// The gym's local date when its run began.
    pub today: Date,
    pub trigger: Trigger,
}

type JobFunction = Box<dyn Fn(&JobContext) -> LocalBoxFuture<'_, AppResult<()>>>;

pub struct Job {
    pub(super) name: &'static str,
    pub(super) is_daily: bool,
    function: JobFunction,
}

impl Job {
    pub fn on_every_tick(
        name: &'static str,
        function: impl AsyncFn(&JobContext) -> AppResult<()> + Clone + 'static,
    ) -> Self {
        Self {
            name,
            is_daily: false,
            function: Box::new(move |context| {
                let function = function.clone();
                Box::pin(async move { function(context).await })
            }),
        }
    }

    /// A job that runs on each tick of a local date until it has succeeded on that date. Dates
    /// missed during downtime are not replayed, so `function` must do all the work that is due.
    pub fn daily(
        name: &'static str,
        function: impl AsyncFn(&JobContext) -> AppResult<()> + Clone + 'static,
    ) -> Self {
        Self {
            is_daily: true,
            ..Self::on_every_tick(name, function)
        }
    }

    /// Returns a panic as an error, so that it does not end the scheduler.
    pub(super) async fn run(&self, context: &JobContext) -> AppResult<()> {
        AssertUnwindSafe((self.function)(context))
            .catch_unwind()
            .await
            .unwrap_or_else(|_| Err(anyhow!("job panicked").into()))
    }
}
