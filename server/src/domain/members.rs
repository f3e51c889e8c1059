use super::macros::{define_text, define_text_enum};

define_text_enum!(Gender {
    Female,
    Male,
    Other
});

define_text!(
    /// The member's number on a branch's devices. Text: `42` and `0042` differ.
    BiometricId,
    32
);
