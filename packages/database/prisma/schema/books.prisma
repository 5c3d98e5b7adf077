enum BookStatus {
  to_read
  reading
  finished
}

enum ReadingWay {
  alone
  together
  read_aloud
  audiobook
}

model Book {
  id         String      @id @db.Uuid
  familyId   String      @db.Uuid
  family     Family      @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version    Int
  childId    String      @db.Uuid
  isbn       String?
  title      String
  author     String?
  status     BookStatus
  finishedOn String?
  howRead    ReadingWay?
  stars      Int?
  comment    String?
  coverKey   String?     @db.Uuid
  momentId   String?     @db.Uuid
  addedAt    DateTime    @default(now()) @db.Timestamptz(3)

  @@index([familyId, version])
  @@index([familyId, isbn])
}

/// Filled by the operator from public lists. Nothing that a family types is written here.
model CatalogueEdition {
  isbn      String  @id
  title     String
  /// From a CSV list. Open Library's editions have authorIds instead.
  author    String?
  authorIds Int[]
}

/// Joined at look-up, so the two Open Library dumps can be imported in either order.
model CatalogueAuthor {
  /// The number in an Open Library key: OL23919A is 23919.
  id   Int    @id
  name String
}
