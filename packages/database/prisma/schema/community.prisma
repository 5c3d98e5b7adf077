enum GroupKind {
  group
  event
}

/// A parent as the community knows them. All that they post hangs from this row.
model CommunityMember {
  userId      String    @id @db.Uuid
  user        User      @relation(fields: [userId], references: [id], onDelete: Cascade)
  suspendedAt DateTime? @db.Timestamptz(3)

  groups   Group[]
  messages Message[]
}

model Group {
  id            String          @id @db.Uuid
  title         String
  kind          GroupKind
  placeName     String
  lat           Float
  lng           Float
  startsAt      DateTime?       @db.Timestamptz(3)
  description   String
  creatorUserId String          @db.Uuid
  creator       CommunityMember @relation(fields: [creatorUserId], references: [userId], onDelete: Cascade)

  @@index([lat, lng])
  @@index([creatorUserId])
}

model ChatThread {
  id        String   @id @db.Uuid
  memberIds String[] @db.Uuid

  messages Message[]
}

model Message {
  id       String          @id @db.Uuid
  threadId String          @db.Uuid
  thread   ChatThread      @relation(fields: [threadId], references: [id], onDelete: Cascade)
  senderId String          @db.Uuid
  sender   CommunityMember @relation(fields: [senderId], references: [userId], onDelete: Cascade)
  body     String
  sentAt   DateTime        @default(now()) @db.Timestamptz(3)

  @@index([threadId, sentAt])
  @@index([senderId])
}
