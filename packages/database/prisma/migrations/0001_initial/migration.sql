-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "SessionKind" AS ENUM ('parent', 'child');

-- CreateEnum
CREATE TYPE "EmailTokenPurpose" AS ENUM ('confirm', 'sign_in');

-- CreateEnum
CREATE TYPE "Level" AS ENUM ('pre_reader', 'early', 'developing', 'confident', 'ks3', 'gcse');

-- CreateEnum
CREATE TYPE "Subject" AS ENUM ('english', 'maths', 'science', 'art_design', 'computing', 'design_technology', 'geography', 'history', 'languages', 'music', 'pe', 'pshe', 're', 'citizenship');

-- CreateEnum
CREATE TYPE "BookStatus" AS ENUM ('to_read', 'reading', 'finished');

-- CreateEnum
CREATE TYPE "ReadingWay" AS ENUM ('alone', 'together', 'read_aloud', 'audiobook');

-- CreateEnum
CREATE TYPE "GroupKind" AS ENUM ('group', 'event');

-- CreateEnum
CREATE TYPE "InviteState" AS ENUM ('pending', 'accepted', 'expired');

-- CreateEnum
CREATE TYPE "LessonState" AS ENUM ('draft', 'assigned', 'in_progress', 'completed');

-- CreateEnum
CREATE TYPE "Nation" AS ENUM ('england', 'wales', 'scotland', 'northern_ireland');

-- CreateEnum
CREATE TYPE "SubscriptionState" AS ENUM ('trial', 'active', 'lapsed');

-- CreateEnum
CREATE TYPE "Role" AS ENUM ('owner', 'partner');

-- CreateEnum
CREATE TYPE "MomentKind" AS ENUM ('photo', 'voice', 'text');

-- CreateEnum
CREATE TYPE "AiState" AS ENUM ('pending', 'processing', 'done', 'failed');

-- CreateEnum
CREATE TYPE "Author" AS ENUM ('ai', 'parent');

-- CreateEnum
CREATE TYPE "ReportStyle" AS ENUM ('authority', 'family');

-- CreateTable
CREATE TABLE "Session" (
    "id" TEXT NOT NULL,
    "kind" "SessionKind" NOT NULL,
    "userId" UUID,
    "childId" UUID,
    "parentSessionId" TEXT,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "EmailToken" (
    "hash" TEXT NOT NULL,
    "purpose" "EmailTokenPurpose" NOT NULL,
    "userId" UUID NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "EmailToken_pkey" PRIMARY KEY ("hash")
);

-- CreateTable
CREATE TABLE "RateLimit" (
    "key" VARCHAR(255) NOT NULL,
    "points" INTEGER NOT NULL DEFAULT 0,
    "expire" BIGINT,

    CONSTRAINT "RateLimit_pkey" PRIMARY KEY ("key")
);

-- CreateTable
CREATE TABLE "Book" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "childId" UUID NOT NULL,
    "isbn" TEXT,
    "title" TEXT NOT NULL,
    "author" TEXT,
    "status" "BookStatus" NOT NULL,
    "finishedOn" TEXT,
    "howRead" "ReadingWay",
    "stars" INTEGER,
    "comment" TEXT,
    "coverKey" UUID,
    "momentId" UUID,
    "addedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Book_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CatalogueEdition" (
    "isbn" TEXT NOT NULL,
    "title" TEXT NOT NULL,
    "author" TEXT,
    "authorIds" INTEGER[],

    CONSTRAINT "CatalogueEdition_pkey" PRIMARY KEY ("isbn")
);

-- CreateTable
CREATE TABLE "CatalogueAuthor" (
    "id" INTEGER NOT NULL,
    "name" TEXT NOT NULL,

    CONSTRAINT "CatalogueAuthor_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CommunityMember" (
    "userId" UUID NOT NULL,
    "suspendedAt" TIMESTAMPTZ(3),

    CONSTRAINT "CommunityMember_pkey" PRIMARY KEY ("userId")
);

-- CreateTable
CREATE TABLE "Group" (
    "id" UUID NOT NULL,
    "title" TEXT NOT NULL,
    "kind" "GroupKind" NOT NULL,
    "placeName" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "startsAt" TIMESTAMPTZ(3),
    "description" TEXT NOT NULL,
    "creatorUserId" UUID NOT NULL,

    CONSTRAINT "Group_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ChatThread" (
    "id" UUID NOT NULL,
    "groupId" UUID,
    "pairKey" TEXT,
    "lastSeq" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "ChatThread_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ThreadMember" (
    "threadId" UUID NOT NULL,
    "userId" UUID NOT NULL,

    CONSTRAINT "ThreadMember_pkey" PRIMARY KEY ("threadId","userId")
);

-- CreateTable
CREATE TABLE "Message" (
    "id" UUID NOT NULL,
    "threadId" UUID NOT NULL,
    "seq" INTEGER NOT NULL,
    "senderId" UUID NOT NULL,
    "body" TEXT NOT NULL,
    "sentAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Message_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Block" (
    "blockerId" UUID NOT NULL,
    "blockedId" UUID NOT NULL,

    CONSTRAINT "Block_pkey" PRIMARY KEY ("blockerId","blockedId")
);

-- CreateTable
CREATE TABLE "Complaint" (
    "id" UUID NOT NULL,
    "reporterId" UUID NOT NULL,
    "reportedId" UUID NOT NULL,
    "reason" TEXT NOT NULL,
    "quote" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Complaint_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SocketAttachment" (
    "id" BIGSERIAL NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "payload" BYTEA NOT NULL,

    CONSTRAINT "SocketAttachment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Invite" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "email" TEXT NOT NULL,
    "code" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,
    "state" "InviteState" NOT NULL DEFAULT 'pending',

    CONSTRAINT "Invite_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CrashReport" (
    "id" UUID NOT NULL,
    "day" TEXT NOT NULL,
    "appVersion" TEXT NOT NULL,
    "deviceModel" TEXT NOT NULL,
    "frames" JSONB NOT NULL,

    CONSTRAINT "CrashReport_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Lesson" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "childId" UUID NOT NULL,
    "title" TEXT NOT NULL,
    "subject" "Subject" NOT NULL,
    "level" "Level" NOT NULL,
    "steps" JSONB NOT NULL DEFAULT '[]',
    "state" "LessonState" NOT NULL DEFAULT 'draft',
    "completedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Lesson_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LessonAttempt" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "lessonId" UUID NOT NULL,
    "startedAt" TIMESTAMPTZ(3) NOT NULL,
    "scorePct" INTEGER NOT NULL,
    "stars" INTEGER NOT NULL,
    "scoreAfter" INTEGER,

    CONSTRAINT "LessonAttempt_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Media" (
    "key" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "contentType" TEXT NOT NULL,
    "size" INTEGER NOT NULL,
    "sha256" TEXT NOT NULL,
    "width" INTEGER,
    "height" INTEGER,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Media_pkey" PRIMARY KEY ("key")
);

-- CreateTable
CREATE TABLE "CalendarItem" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "title" TEXT NOT NULL,
    "childIds" UUID[],
    "startAt" TIMESTAMPTZ(3) NOT NULL,
    "durationMin" INTEGER NOT NULL,
    "rrule" TEXT,
    "exceptions" TEXT[],

    CONSTRAINT "CalendarItem_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Task" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "title" TEXT NOT NULL,
    "dueDate" TEXT,
    "assigneeUserId" UUID,
    "done" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "Task_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Family" (
    "id" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "syncCounter" INTEGER NOT NULL DEFAULT 0,
    "syncEpoch" TEXT NOT NULL,
    "restoredAtVersion" INTEGER,
    "name" TEXT NOT NULL,
    "nation" "Nation" NOT NULL DEFAULT 'england',
    "ownerUserId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "subscriptionState" "SubscriptionState" NOT NULL DEFAULT 'trial',
    "trialEndsAt" TIMESTAMPTZ(3) NOT NULL,
    "lapsedAt" TIMESTAMPTZ(3),
    "deletedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Family_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "role" "Role" NOT NULL,
    "displayName" TEXT NOT NULL,
    "email" TEXT NOT NULL,
    "emailConfirmed" BOOLEAN NOT NULL DEFAULT false,
    "passwordHash" TEXT NOT NULL,

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Child" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "name" TEXT NOT NULL,
    "dateOfBirth" TEXT NOT NULL,
    "readingLevel" "Level" NOT NULL,
    "avatar" TEXT NOT NULL,
    "adaptiveScore" INTEGER NOT NULL DEFAULT 70,
    "pinHash" TEXT,
    "pinTries" INTEGER NOT NULL DEFAULT 0,
    "pinLockedUntil" TIMESTAMPTZ(3),

    CONSTRAINT "Child_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Moment" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "childIds" UUID[],
    "authorUserId" UUID NOT NULL,
    "kind" "MomentKind" NOT NULL,
    "mediaKey" UUID,
    "durationSec" DOUBLE PRECISION,
    "text" TEXT,
    "transcript" TEXT,
    "photoText" TEXT,
    "capturedAt" TIMESTAMPTZ(3) NOT NULL,
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "placeName" TEXT,
    "narrative" TEXT,
    "accountLength" INTEGER,
    "narrativeBy" "Author",
    "displacedNarrative" TEXT,
    "subjects" JSONB NOT NULL DEFAULT '[]',
    "subjectsBy" "Author",
    "aiState" "AiState" NOT NULL DEFAULT 'pending',
    "aiRetries" INTEGER NOT NULL DEFAULT 0,
    "approved" BOOLEAN NOT NULL DEFAULT false,
    "starred" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "Moment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Place" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "name" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Place_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Tombstone" (
    "familyId" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "id" UUID NOT NULL,
    "version" INTEGER NOT NULL,

    CONSTRAINT "Tombstone_pkey" PRIMARY KEY ("familyId","kind","id")
);

-- CreateTable
CREATE TABLE "AppliedChange" (
    "familyId" UUID NOT NULL,
    "id" UUID NOT NULL,
    "recordId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "fields" TEXT[],
    "restoredFrom" INTEGER,

    CONSTRAINT "AppliedChange_pkey" PRIMARY KEY ("familyId","id")
);

-- CreateTable
CREATE TABLE "Report" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "childId" UUID NOT NULL,
    "periodStart" TEXT NOT NULL,
    "periodEnd" TEXT NOT NULL,
    "style" "ReportStyle" NOT NULL,
    "pdfKey" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ReportProfile" (
    "id" UUID NOT NULL,
    "familyId" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "councilReference" TEXT,
    "approach" TEXT,
    "fullTime" TEXT,
    "specialNeeds" TEXT,
    "literacy" TEXT,
    "numeracy" TEXT,
    "socialAndPhysical" TEXT,
    "resources" TEXT,

    CONSTRAINT "ReportProfile_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "Session_userId_idx" ON "Session"("userId");

-- CreateIndex
CREATE INDEX "Session_childId_idx" ON "Session"("childId");

-- CreateIndex
CREATE INDEX "EmailToken_userId_idx" ON "EmailToken"("userId");

-- CreateIndex
CREATE INDEX "Book_familyId_version_idx" ON "Book"("familyId", "version");

-- CreateIndex
CREATE INDEX "Book_familyId_isbn_idx" ON "Book"("familyId", "isbn");

-- CreateIndex
CREATE INDEX "Group_lat_lng_idx" ON "Group"("lat", "lng");

-- CreateIndex
CREATE INDEX "Group_creatorUserId_idx" ON "Group"("creatorUserId");

-- CreateIndex
CREATE UNIQUE INDEX "ChatThread_groupId_key" ON "ChatThread"("groupId");

-- CreateIndex
CREATE UNIQUE INDEX "ChatThread_pairKey_key" ON "ChatThread"("pairKey");

-- CreateIndex
CREATE INDEX "ThreadMember_userId_idx" ON "ThreadMember"("userId");

-- CreateIndex
CREATE INDEX "Message_senderId_idx" ON "Message"("senderId");

-- CreateIndex
CREATE UNIQUE INDEX "Message_threadId_seq_key" ON "Message"("threadId", "seq");

-- CreateIndex
CREATE INDEX "Block_blockedId_idx" ON "Block"("blockedId");

-- CreateIndex
CREATE INDEX "Complaint_reporterId_idx" ON "Complaint"("reporterId");

-- CreateIndex
CREATE INDEX "Complaint_reportedId_idx" ON "Complaint"("reportedId");

-- CreateIndex
CREATE UNIQUE INDEX "Invite_code_key" ON "Invite"("code");

-- CreateIndex
CREATE INDEX "Invite_familyId_idx" ON "Invite"("familyId");

-- CreateIndex
CREATE INDEX "CrashReport_day_idx" ON "CrashReport"("day");

-- CreateIndex
CREATE INDEX "Lesson_familyId_version_idx" ON "Lesson"("familyId", "version");

-- CreateIndex
CREATE INDEX "LessonAttempt_familyId_version_idx" ON "LessonAttempt"("familyId", "version");

-- CreateIndex
CREATE INDEX "Media_familyId_idx" ON "Media"("familyId");

-- CreateIndex
CREATE INDEX "CalendarItem_familyId_version_idx" ON "CalendarItem"("familyId", "version");

-- CreateIndex
CREATE INDEX "Task_familyId_version_idx" ON "Task"("familyId", "version");

-- CreateIndex
CREATE UNIQUE INDEX "User_email_key" ON "User"("email");

-- CreateIndex
CREATE INDEX "User_familyId_version_idx" ON "User"("familyId", "version");

-- CreateIndex
CREATE INDEX "Child_familyId_version_idx" ON "Child"("familyId", "version");

-- CreateIndex
CREATE INDEX "Moment_familyId_version_idx" ON "Moment"("familyId", "version");

-- CreateIndex
CREATE INDEX "Moment_familyId_capturedAt_idx" ON "Moment"("familyId", "capturedAt");

-- CreateIndex
CREATE INDEX "Moment_aiState_idx" ON "Moment"("aiState");

-- CreateIndex
CREATE INDEX "Place_familyId_version_idx" ON "Place"("familyId", "version");

-- CreateIndex
CREATE INDEX "Tombstone_familyId_version_idx" ON "Tombstone"("familyId", "version");

-- CreateIndex
CREATE INDEX "AppliedChange_recordId_idx" ON "AppliedChange"("recordId");

-- CreateIndex
CREATE INDEX "Report_familyId_version_idx" ON "Report"("familyId", "version");

-- CreateIndex
CREATE INDEX "ReportProfile_familyId_version_idx" ON "ReportProfile"("familyId", "version");

-- AddForeignKey
ALTER TABLE "Session" ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Session" ADD CONSTRAINT "Session_childId_fkey" FOREIGN KEY ("childId") REFERENCES "Child"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "EmailToken" ADD CONSTRAINT "EmailToken_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Book" ADD CONSTRAINT "Book_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "CommunityMember" ADD CONSTRAINT "CommunityMember_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Group" ADD CONSTRAINT "Group_creatorUserId_fkey" FOREIGN KEY ("creatorUserId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ChatThread" ADD CONSTRAINT "ChatThread_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "Group"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ThreadMember" ADD CONSTRAINT "ThreadMember_threadId_fkey" FOREIGN KEY ("threadId") REFERENCES "ChatThread"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ThreadMember" ADD CONSTRAINT "ThreadMember_userId_fkey" FOREIGN KEY ("userId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_threadId_fkey" FOREIGN KEY ("threadId") REFERENCES "ChatThread"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Message" ADD CONSTRAINT "Message_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Block" ADD CONSTRAINT "Block_blockerId_fkey" FOREIGN KEY ("blockerId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Block" ADD CONSTRAINT "Block_blockedId_fkey" FOREIGN KEY ("blockedId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Complaint" ADD CONSTRAINT "Complaint_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Complaint" ADD CONSTRAINT "Complaint_reportedId_fkey" FOREIGN KEY ("reportedId") REFERENCES "CommunityMember"("userId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Invite" ADD CONSTRAINT "Invite_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Lesson" ADD CONSTRAINT "Lesson_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "LessonAttempt" ADD CONSTRAINT "LessonAttempt_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Media" ADD CONSTRAINT "Media_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "CalendarItem" ADD CONSTRAINT "CalendarItem_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Task" ADD CONSTRAINT "Task_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "User" ADD CONSTRAINT "User_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Child" ADD CONSTRAINT "Child_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Moment" ADD CONSTRAINT "Moment_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Place" ADD CONSTRAINT "Place_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Tombstone" ADD CONSTRAINT "Tombstone_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "AppliedChange" ADD CONSTRAINT "AppliedChange_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "ReportProfile" ADD CONSTRAINT "ReportProfile_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES "Family"("id") ON DELETE CASCADE ON UPDATE CASCADE;

