enum GroupKind {
  group
  event
}

/// A parent as the community knows them. All that they post hangs from this row.
model CommunityMember {
  userId      String    @id @db.Uuid
  user        User      @relation(fields: [userId], references: [id], onDelete: Cascade)
  suspendedAt DateTime? @db.Timestamptz(3)

  groups          Group[]
  threads         ThreadMember[]
  messages        Message[]
  blocks          Block[]        @relation("blocker")
  blockedBy       Block[]        @relation("blocked")
  complaints      Complaint[]    @relation("reporter")
  complaintsAbout Complaint[]    @relation("reported")
}

model Group {
  id            String          @id @db.Uuid
  title         String
  kind          GroupKind
  placeName     String
  /// Rounded to about 1 km, since it may be someone's home.
  lat           Float
  lng           Float
  startsAt      DateTime?       @db.Timestamptz(3)
  description   String
  creatorUserId String          @db.Uuid
  creator       CommunityMember @relation(fields: [creatorUserId], references: [userId], onDelete: Cascade)

  thread ChatThread?

  @@index([lat, lng])
  @@index([creatorUserId])
}

/// A group's thread has the group's id, and its members are the group's.
model ChatThread {
  id      String  @id @db.Uuid
  groupId String? @unique @db.Uuid
  group   Group?  @relation(fields: [groupId], references: [id], onDelete: Cascade)
  /// For a direct thread, a hash of its two members' ids.
  pairKey String? @unique
  /// Raised under this row's lock, so that messages appear in order.
  lastSeq Int     @default(0)

  members  ThreadMember[]
  messages Message[]
}

model ThreadMember {
  threadId String          @db.Uuid
  thread   ChatThread      @relation(fields: [threadId], references: [id], onDelete: Cascade)
  userId   String          @db.Uuid
  member   CommunityMember @relation(fields: [userId], references: [userId], onDelete: Cascade)

  @@id([threadId, userId])
  @@index([userId])
}

model Message {
  id       String          @id @db.Uuid
  threadId String          @db.Uuid
  thread   ChatThread      @relation(fields: [threadId], references: [id], onDelete: Cascade)
  seq      Int
  senderId String          @db.Uuid
  sender   CommunityMember @relation(fields: [senderId], references: [userId], onDelete: Cascade)
  body     String
  sentAt   DateTime        @default(now()) @db.Timestamptz(3)

  @@unique([threadId, seq])
  @@index([senderId])
}

model Block {
  blockerId String          @db.Uuid
  blocker   CommunityMember @relation("blocker", fields: [blockerId], references: [userId], onDelete: Cascade)
  blockedId String          @db.Uuid
  blocked   CommunityMember @relation("blocked", fields: [blockedId], references: [userId], onDelete: Cascade)

  @@id([blockerId, blockedId])
  @@index([blockedId])
}

/// One member's report of another, for the operator.
model Complaint {
  id         String          @id @default(uuid()) @db.Uuid
  reporterId String          @db.Uuid
  reporter   CommunityMember @relation("reporter", fields: [reporterId], references: [userId], onDelete: Cascade)
  reportedId String          @db.Uuid
  reported   CommunityMember @relation("reported", fields: [reportedId], references: [userId], onDelete: Cascade)
  reason     String
  /// The message that was reported, if any.
  quote      String?
  createdAt  DateTime        @default(now()) @db.Timestamptz(3)

  @@index([reporterId])
  @@index([reportedId])
}

/// socket.io's PostgreSQL adapter needs it for large payloads. Ours are only ids, so it stays empty.
model SocketAttachment {
  id        BigInt   @id @default(autoincrement())
  createdAt DateTime @default(now()) @map("created_at") @db.Timestamptz(3)
  payload   Bytes
}
