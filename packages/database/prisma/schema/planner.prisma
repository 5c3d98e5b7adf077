model CalendarItem {
  id          String   @id @db.Uuid
  familyId    String   @db.Uuid
  family      Family   @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version     Int
  title       String
  childIds    String[] @db.Uuid
  startAt     DateTime @db.Timestamptz(3)
  durationMin Int
  rrule       String?
  exceptions  String[]

  @@index([familyId, version])
}

model Task {
  id             String  @id @db.Uuid
  familyId       String  @db.Uuid
  family         Family  @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version        Int
  title          String
  dueDate        String?
  assigneeUserId String? @db.Uuid
  done           Boolean @default(false)

  @@index([familyId, version])
}
