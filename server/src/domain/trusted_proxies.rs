//! The reverse proxies whose forwarding headers are believed.

use std::net::IpAddr;
use std::str::FromStr;
use std::sync::Arc;

use ipnet::IpNet;

/// Parsed from IP addresses and CIDR ranges, separated by commas. Empty by default.
#[derive(Debug, Clone, Default)]
pub struct TrustedProxies(Arc<[IpNet]>);

impl TrustedProxies {
    pub fn contains(&self, address: IpAddr) -> bool {
        self.0.iter().any(|range| range.contains(&address))
    }
}

impl FromStr for TrustedProxies {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let entries = text.split(',').map(str::trim);
        entries
            .filter(|entry| !entry.is_empty())
            .map(|entry| {
                let range = entry.parse().or(entry.parse::<IpAddr>().map(IpNet::from));
                range.map_err(|_| format!("{entry} is not an IP address or a CIDR range"))
            })
            .collect::<Result<_, _>>()
            .map(Self)
    }
}
