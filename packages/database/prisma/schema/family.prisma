enum InviteState {
  pending
  accepted
  expired
}

model Invite {
  id        String      @id @db.Uuid
  familyId  String      @db.Uuid
  family    Family      @relation(fields: [familyId], references: [id], onDelete: Cascade)
  email     String
  code      String      @unique
  expiresAt DateTime    @db.Timestamptz(3)
  state     InviteState @default(pending)

  @@index([familyId])
}

/// Tied to no account or network address.
model CrashReport {
  id          String @id @default(uuid()) @db.Uuid
  /// The day alone, since a time could be matched with a family's requests.
  day         String
  appVersion  String
  deviceModel String
  frames      Json

  @@index([day])
}
