enum LessonState {
  draft
  assigned
  in_progress
  completed
}

model Lesson {
  id          String      @id @db.Uuid
  familyId    String      @db.Uuid
  family      Family      @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version     Int
  childId     String      @db.Uuid
  title       String
  subject     Subject
  level       Level
  steps       Json        @default("[]")
  state       LessonState @default(draft)
  completedAt DateTime?   @db.Timestamptz(3)

  @@index([familyId, version])
}

model LessonAttempt {
  id         String   @id @db.Uuid
  familyId   String   @db.Uuid
  family     Family   @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version    Int
  lessonId   String   @db.Uuid
  startedAt  DateTime @db.Timestamptz(3)
  scorePct   Int
  stars      Int
  scoreAfter Int?

  @@index([familyId, version])
}
