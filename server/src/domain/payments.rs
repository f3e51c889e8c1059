use super::macros::define_text_enum;

define_text_enum!(PaymentMethod {
    Cash,
    Card,
    Bank,
    Online
});

impl PaymentMethod {
    pub fn can_be_pending(self) -> bool {
        matches!(self, Self::Bank | Self::Online)
    }
}

define_text_enum!(PaymentStatus {
    Pending,
    Paid,
    Failed,
    Refunded
});

impl PaymentStatus {
    /// The statuses of payments whose money was received.
    pub const RECEIVED: [Self; 2] = [Self::Paid, Self::Refunded];
}
