enum Nation {
  england
  wales
  scotland
  northern_ireland
}

enum SubscriptionState {
  trial
  active
  lapsed
}

enum Role {
  owner
  partner
}

enum MomentKind {
  photo
  voice
  text
}

enum AiState {
  pending
  processing
  done
  failed
}

enum Author {
  ai
  parent
}

model Family {
  id                String            @id @db.Uuid
  /// The counter's value when this row's own fields last changed.
  version           Int
  /// Raised under this row's lock by every change to the family's records.
  syncCounter       Int               @default(0)
  /// A restore from backup changes it, so that phones compare afresh.
  syncEpoch         String            @default(uuid())
  /// The counter in the backup that was last restored.
  restoredAtVersion Int?
  name              String
  nation            Nation            @default(england)
  ownerUserId       String            @db.Uuid
  createdAt         DateTime          @default(now()) @db.Timestamptz(3)
  /// As last set; a trial that has run out still reads `trial` here.
  subscriptionState SubscriptionState @default(trial)
  trialEndsAt       DateTime          @db.Timestamptz(3)
  /// When the state was set to `lapsed`.
  lapsedAt          DateTime?         @db.Timestamptz(3)
  /// Set when the owner deletes the family; access ends at once and a job removes the rest.
  deletedAt         DateTime?         @db.Timestamptz(3)

  users          User[]
  children       Child[]
  moments        Moment[]
  places         Place[]
  books          Book[]
  calendarItems  CalendarItem[]
  tasks          Task[]
  lessons        Lesson[]
  lessonAttempts LessonAttempt[]
  reports        Report[]
  reportProfiles ReportProfile[]
  media          Media[]
  invites        Invite[]
  tombstones     Tombstone[]
  appliedChanges AppliedChange[]
}

model User {
  id             String  @id @db.Uuid
  familyId       String  @db.Uuid
  family         Family  @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version        Int
  role           Role
  displayName    String
  email          String  @unique
  emailConfirmed Boolean @default(false)
  passwordHash   String

  sessions        Session[]
  emailTokens     EmailToken[]
  communityMember CommunityMember?

  @@index([familyId, version])
}

model Child {
  id             String    @id @db.Uuid
  familyId       String    @db.Uuid
  family         Family    @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version        Int
  name           String
  dateOfBirth    String
  readingLevel   Level
  avatar         String
  adaptiveScore  Int       @default(70)
  pinHash        String?
  pinTries       Int       @default(0)
  pinLockedUntil DateTime? @db.Timestamptz(3)

  sessions Session[]

  @@index([familyId, version])
}

model Moment {
  id                 String     @id @db.Uuid
  familyId           String     @db.Uuid
  family             Family     @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version            Int
  childIds           String[]   @db.Uuid
  authorUserId       String     @db.Uuid
  kind               MomentKind
  mediaKey           String?    @db.Uuid
  durationSec        Float?
  text               String?
  transcript         String?
  photoText          String?
  capturedAt         DateTime   @db.Timestamptz(3)
  lat                Float?
  lng                Float?
  placeName          String?
  narrative          String?
  accountLength      Int?
  narrativeBy        Author?
  displacedNarrative String?
  subjects           Json       @default("[]")
  subjectsBy         Author?
  aiState            AiState    @default(pending)
  aiRetries          Int        @default(0)
  approved           Boolean    @default(false)
  starred            Boolean    @default(false)

  @@index([familyId, version])
  @@index([familyId, capturedAt])
  @@index([aiState])
}

model Place {
  id       String @id @db.Uuid
  familyId String @db.Uuid
  family   Family @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version  Int
  name     String
  lat      Float
  lng      Float

  @@index([familyId, version])
}

model Tombstone {
  familyId String @db.Uuid
  family   Family @relation(fields: [familyId], references: [id], onDelete: Cascade)
  kind     String
  id       String @db.Uuid
  version  Int

  @@id([familyId, kind, id])
  @@index([familyId, version])
}

/// A queued change that has been applied, so that a repeat of it does nothing. It holds no content.
model AppliedChange {
  familyId     String   @db.Uuid
  family       Family   @relation(fields: [familyId], references: [id], onDelete: Cascade)
  id           String   @db.Uuid
  recordId     String   @db.Uuid
  version      Int
  /// The names of the fields that it set, which a phone's copy from before a restore must not undo.
  fields       String[]
  /// Where it was such a copy, that copy's version.
  restoredFrom Int?

  @@id([familyId, id])
  @@index([recordId])
}
