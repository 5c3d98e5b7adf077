model Media {
  key         String   @id @db.Uuid
  familyId    String   @db.Uuid
  family      Family   @relation(fields: [familyId], references: [id], onDelete: Cascade)
  contentType String
  size        Int
  /// Of the bytes as they were sent, to recognise a repeated upload.
  sha256      String
  width       Int?
  height      Int?
  createdAt   DateTime @default(now()) @db.Timestamptz(3)

  @@index([familyId])
}
