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
