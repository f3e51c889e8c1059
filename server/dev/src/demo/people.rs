//! Sample names and numbers.

const FIRST_NAMES: [&str; 202] = [
    "Aisha", "Ben", "Carla", "Daniel", "Elena", "Farid", "Grace", "Hugo", "Imani", "Jonas",
    "Kiran", "Luca", "Mei", "Noah", "Olivia", "Pablo", "Quinn", "Rosa", "Samir", "Tara", "Uma",
    "Victor", "Wren", "Ximena", "Yusuf", "Zoë", "Amara", "Bruno", "Chloe", "Diego", "Esther",
    "Felix", "Gita", "Hana", "Ivan", "José", "Keira", "Leo", "Maya", "Nico", "Omar", "Aaron",
    "Abby", "Abel", "Ada", "Adil", "Adrian", "Agnes", "Ahmed", "Akira", "Alba", "Alice", "Alma",
    "Amir", "Ana", "Andre", "Anika", "Anton", "Arjun", "Asha", "Astrid", "Ava", "Axel", "Bea",
    "Bianca", "Bilal", "Blake", "Boris", "Bree", "Caleb", "Camila", "Carmen", "Cedric", "Celia",
    "Chen", "Clara", "Colin", "Cora", "Dalia", "Dante", "Daria", "David", "Deepa", "Dev", "Dina",
    "Dmitri", "Dylan", "Eden", "Edgar", "Eli", "Elif", "Emeka", "Emil", "Emma", "Enzo", "Eva",
    "Ezra", "Fatima", "Finn", "Fiona", "Flora", "Freya", "Gabriel", "Gemma", "Gia", "Gideon",
    "Greta", "Hamza", "Harper", "Hassan", "Hazel", "Helen", "Henry", "Hiro", "Ian", "Idris",
    "Ines", "Ingrid", "Iris", "Isaac", "Isla", "Jade", "Jamal", "Jasper", "Javier", "Jin", "Joy",
    "Jude", "Julia", "June", "Kai", "Kamal", "Karin", "Kenji", "Kira", "Kofi", "Lara", "Laszlo",
    "Layla", "Lena", "Levi", "Liam", "Lina", "Logan", "Lucia", "Malik", "Marco", "Maria", "Marta",
    "Mateo", "Meera", "Mila", "Miles", "Mina", "Nadia", "Naomi", "Nasir", "Neha", "Nina", "Noor",
    "Nora", "Olga", "Oscar", "Otto", "Owen", "Paloma", "Paul", "Petra", "Pia", "Priya", "Rafael",
    "Rahul", "Ravi", "Remy", "Rhea", "Rita", "Rohan", "Ruby", "Ryan", "Sana", "Sara", "Sean",
    "Selma", "Simon", "Sofia", "Stella", "Sven", "Talia", "Tariq", "Theo", "Tomas", "Uri", "Vera",
    "Vik", "Wade", "Wei", "Will", "Yara", "Yuki", "Zain", "Zara", "Zeke",
];
const LAST_NAMES: [&str; 37] = [
    "Khan", "Okafor", "Mendes", "Cho", "Petrova", "Haddad", "Liu", "Martin", "Brooks", "Weber",
    "Rao", "Romano", "Tanaka", "Adams", "Bennett", "Castillo", "Dubois", "Eriksen", "Fischer",
    "García", "Hughes", "Ibrahim", "Jensen", "Kowalski", "Lopez", "Murphy", "Nguyen", "O'Neil",
    "Patel", "Reyes", "Sato", "Thompson", "Vargas", "Walker", "Yilmaz", "Zhang", "Novak",
];
const AREA_CODES: [u16; 5] = [415, 510, 650, 408, 707];

/// The list lengths are coprime, so the first 7,474 names are distinct.
pub fn build_name(index: usize) -> String {
    let first_name = FIRST_NAMES[index % FIRST_NAMES.len()];
    format!("{first_name} {}", LAST_NAMES[index % LAST_NAMES.len()])
}

/// The numbers 555-0100 to 555-0199 are reserved for fiction.
pub fn build_phone(index: usize) -> String {
    let area_code = AREA_CODES[index / 100 % AREA_CODES.len()];
    format!("+1{area_code}55501{:02}", index % 100)
}
