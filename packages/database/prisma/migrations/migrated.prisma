// Written by new-migration.ts. Do not edit.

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

// Conventions
// - Ids are unique across families, so a write to an id that another family holds is refused.
// - Days are `YYYY-MM-DD` text; instants are timestamptz.
// - Synced records do not cascade from each other, as every deletion must leave a tombstone.

generator client {
  provider     = "prisma-client"
  output       = "../../src/generated"
  engineType   = "client"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}

enum Level {
  pre_reader
  early
  developing
  confident
  ks3
  gcse
}

enum Subject {
  english
  maths
  science
  art_design
  computing
  design_technology
  geography
  history
  languages
  music
  pe
  pshe
  re
  citizenship
}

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
  momentId   String?     @db.Uuid
  addedAt    DateTime    @default(now()) @db.Timestamptz(3)

  @@index([familyId, version])
  @@index([familyId, isbn])
}

/// Filled by the operator from public lists. Nothing that a family types is written here.
model CatalogueEdition {
  isbn      String  @id
  title     String
  /// From a CSV list. Open Library's editions have authorIds instead.
  author    String?
  authorIds Int[]
}

/// Joined at look-up, so the two Open Library dumps can be imported in either order.
model CatalogueAuthor {
  /// The number in an Open Library key: OL23919A is 23919.
  id   Int    @id
  name String
}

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

enum ReportStyle {
  authority
  family
}

model Report {
  id          String      @id @db.Uuid
  familyId    String      @db.Uuid
  family      Family      @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version     Int
  childId     String      @db.Uuid
  periodStart String
  periodEnd   String
  style       ReportStyle
  pdfKey      String      @db.Uuid
  createdAt   DateTime    @default(now()) @db.Timestamptz(3)

  @@index([familyId, version])
}

/// Its id is the child's.
model ReportProfile {
  id                String  @id @db.Uuid
  familyId          String  @db.Uuid
  family            Family  @relation(fields: [familyId], references: [id], onDelete: Cascade)
  version           Int
  councilReference  String?
  approach          String?
  fullTime          String?
  specialNeeds      String?
  literacy          String?
  numeracy          String?
  socialAndPhysical String?
  resources         String?

  @@index([familyId, version])
}
