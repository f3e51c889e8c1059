//! Sample names and numbers.

const FIRST_NAMES: [&str; 41] = [
    "Aisha", "Ben", "Carla", "Daniel", "Elena", "Farid", "Grace", "Hugo", "Imani", "Jonas",
    "Kiran", "Luca", "Mei", "Noah", "Olivia", "Pablo", "Quinn", "Rosa", "Samir", "Tara", "Uma",
    "Victor", "Wren", "Ximena", "Yusuf", "Zoë", "Amara", "Bruno", "Chloe", "Diego", "Esther",
    "Felix", "Gita", "Hana", "Ivan", "José", "Keira", "Leo", "Maya", "Nico", "Omar",
];
const LAST_NAMES: [&str; 37] = [
    "Khan", "Okafor", "Mendes", "Cho", "Petrova", "Haddad", "Liu", "Martin", "Brooks", "Weber",
    "Rao", "Romano", "Tanaka", "Adams", "Bennett", "Castillo", "Dubois", "Eriksen", "Fischer",
    "García", "Hughes", "Ibrahim", "Jensen", "Kowalski", "Lopez", "Murphy", "Nguyen", "O'Neil",
    "Patel", "Reyes", "Sato", "Thompson", "Vargas", "Walker", "Yilmaz", "Zhang", "Novak",
];
const AREA_CODES: [u16; 5] = [415, 510, 650, 408, 707];

/// The list lengths are coprime, so the first 1,517 names are distinct.
pub fn build_name(index: usize) -> String {
    let first_name = FIRST_NAMES[index % FIRST_NAMES.len()];
    format!("{first_name} {}", LAST_NAMES[index % LAST_NAMES.len()])
}

/// The numbers 555-0100 to 555-0199 are reserved for fiction.
pub fn build_phone(index: usize) -> String {
    let area_code = AREA_CODES[index / 100 % AREA_CODES.len()];
    format!("+1{area_code}55501{:02}", index % 100)
}
