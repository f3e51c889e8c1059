//! Tests of the production binary, run as a child process with real SMTP and the system clock.

mod deployment;
mod faults;
mod logs;
mod process;
mod smtp_sink;
mod startup;
mod upgrade;
