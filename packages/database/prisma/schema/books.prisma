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
  addedAt    DateTime    @default(now()) @db.Timestamptz(3)

  @@index([familyId, version])
}
