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
