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
