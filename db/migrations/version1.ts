// A released migration never changes, so its limits are literals. Long text columns come last in
// each table: SQLite then reads the other columns without following overflow pages.
export const VERSION_1_SCRIPT = `
CREATE TABLE people (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  closeness INTEGER NOT NULL CHECK (closeness BETWEEN 1 AND 5),
  x REAL,
  y REAL,
  overdueDaysOverride INTEGER CHECK (overdueDaysOverride BETWEEN 1 AND 365),
  isOverdueExempt INTEGER NOT NULL CHECK (isOverdueExempt IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  contactRef TEXT,
  searchName TEXT NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT NOT NULL,
  CHECK ((x IS NULL) = (y IS NULL))
) STRICT;

CREATE TABLE connections (
  id TEXT NOT NULL PRIMARY KEY,
  personAId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  personBId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  label TEXT CHECK (length(label) <= 60),
  labelSourcePersonId TEXT CHECK (labelSourcePersonId IN (personAId, personBId)),
  createdAt TEXT NOT NULL,
  CHECK (personAId < personBId),
  UNIQUE (personAId, personBId)
) STRICT;
CREATE INDEX connectionsByPersonB ON connections (personBId);

CREATE TABLE groups (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*'),
  nameKey TEXT NOT NULL UNIQUE,
  searchName TEXT NOT NULL
) STRICT;

CREATE TABLE tags (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  nameKey TEXT NOT NULL UNIQUE,
  searchName TEXT NOT NULL
) STRICT;

CREATE TABLE personGroups (
  personId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  groupId TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
  PRIMARY KEY (personId, groupId)
) STRICT, WITHOUT ROWID;
CREATE INDEX personGroupsByGroup ON personGroups (groupId);

CREATE TABLE personTags (
  personId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (personId, tagId)
) STRICT, WITHOUT ROWID;
CREATE INDEX personTagsByTag ON personTags (tagId);

CREATE TABLE fieldDefs (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  type TEXT NOT NULL CHECK (type IN ('text', 'number', 'date')),
  "order" INTEGER NOT NULL,
  nameKey TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE fieldValues (
  personId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  fieldId TEXT NOT NULL REFERENCES fieldDefs (id) ON DELETE CASCADE,
  searchText TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (personId, fieldId)
) STRICT;
CREATE INDEX fieldValuesByField ON fieldValues (fieldId);

CREATE TABLE entries (
  id TEXT NOT NULL PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date, '+0 days')),
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE entryPeople (
  entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
  personId TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  searchText TEXT NOT NULL,
  note TEXT,
  PRIMARY KEY (entryId, personId)
) STRICT;
CREATE INDEX entryPeopleByPerson ON entryPeople (personId, entryId);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  schemaVersion INTEGER NOT NULL,
  reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
  reminderTime TEXT NOT NULL
    CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24:00'),
  overdueDays INTEGER NOT NULL CHECK (overdueDays BETWEEN 1 AND 365)
) STRICT;
INSERT INTO settings VALUES (1, 1, 0, '09:00', 30);

CREATE TABLE deviceValues (
  key TEXT NOT NULL PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;
`;
