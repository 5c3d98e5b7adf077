enum SessionKind {
  parent
  child
}

enum EmailTokenPurpose {
  confirm
  sign_in
}

/// Outlives its user, holding nothing of theirs, so that a phone can be told that access was revoked.
model Session {
  /// The SHA-256 of the token.
  id              String      @id
  kind            SessionKind
  userId          String?     @db.Uuid
  user            User?       @relation(fields: [userId], references: [id], onDelete: SetNull)
  childId         String?     @db.Uuid
  child           Child?      @relation(fields: [childId], references: [id], onDelete: SetNull)
  /// For a child, the parent's session on the same device.
  parentSessionId String?
  expiresAt       DateTime    @db.Timestamptz(3)

  @@index([userId])
  @@index([childId])
}

/// A confirmation code or sign-in link that has been e-mailed.
model EmailToken {
  hash      String            @id
  purpose   EmailTokenPurpose
  userId    String            @db.Uuid
  user      User              @relation(fields: [userId], references: [id], onDelete: Cascade)
  expiresAt DateTime          @db.Timestamptz(3)

  @@index([userId])
}

/// The columns, in this order, are the ones that rate-limiter-flexible writes.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}
