export const FORMAT_1 = `
  CREATE TABLE visits (
    seq INTEGER PRIMARY KEY, -- order of creation, whatever the clock did
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('draft', 'finalized', 'erasing')),
    inspectorName TEXT NOT NULL,
    pfNumber TEXT NOT NULL,
    branchCode TEXT NOT NULL,
    activity TEXT NOT NULL,
    loanAccountNo TEXT,
    loanAmountText TEXT NOT NULL,
    loanAmount REAL,
    loanType TEXT,
    remarks TEXT NOT NULL,
    signaturePath TEXT,
    signerName TEXT,
    pdfPath TEXT,
    pdfCopied INTEGER NOT NULL,
    copiesDue INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    createdOffset TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    finalizedAt TEXT,
    finalizedOffset TEXT
  );
  CREATE INDEX unfinished_visits ON visits (id) WHERE status = 'erasing' OR copiesDue;

  CREATE TABLE photos (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    visitId TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    lineageId TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'live', 'removed', 'erasing')),
    slot INTEGER CHECK (slot BETWEEN 1 AND 6),
    formerSlot INTEGER,
    removedAs TEXT,
    caption TEXT,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    altitudeM REAL,
    mocked INTEGER NOT NULL,
    capturedAt TEXT NOT NULL,
    tzOffset TEXT NOT NULL,
    coordFormat TEXT NOT NULL,
    showMap INTEGER NOT NULL,
    landmark TEXT,
    address TEXT,
    addressSource TEXT NOT NULL CHECK (addressSource IN ('online', 'cache', 'none')),
    originalPath TEXT NOT NULL,
    stampedPath TEXT,
    thumbPath TEXT,
    width INTEGER,
    height INTEGER,
    needsSweep INTEGER NOT NULL,
    galleryAssetId TEXT,
    CHECK ((state = 'live') = (slot IS NOT NULL))
  );
  CREATE UNIQUE INDEX photo_slots ON photos (visitId, slot);
  CREATE UNIQUE INDEX one_live_take ON photos (lineageId) WHERE state = 'live';
  CREATE INDEX unfinished_photos ON photos (visitId)
    WHERE state IN ('pending', 'erasing') OR stampedPath IS NULL OR needsSweep;

  CREATE TABLE geoCache (
    key TEXT PRIMARY KEY,
    landmark TEXT,
    address TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  );
  CREATE TABLE recentActivities (
    label TEXT NOT NULL UNIQUE COLLATE NOCASE,
    lastUsedAt TEXT NOT NULL
  );

  CREATE TRIGGER shutter_facts_never_change BEFORE UPDATE ON photos
  WHEN (OLD.lat, OLD.lon, OLD.accuracyM, OLD.mocked, OLD.capturedAt, OLD.tzOffset, OLD.originalPath)
    IS NOT (NEW.lat, NEW.lon, NEW.accuracyM, NEW.mocked, NEW.capturedAt, NEW.tzOffset, NEW.originalPath)
  BEGIN SELECT RAISE(ABORT, 'a photo keeps its place and time'); END;

  CREATE TRIGGER finalized_takes_no_photo AFTER INSERT ON photos
  WHEN (SELECT status FROM visits WHERE id = NEW.visitId) = 'finalized'
  BEGIN SELECT RAISE(ABORT, 'the visit is finalized'); END;

  CREATE TRIGGER finalized_keeps_its_photos BEFORE DELETE ON photos
  WHEN OLD.state IN ('live', 'removed') AND (SELECT status FROM visits WHERE id = OLD.visitId) = 'finalized'
  BEGIN SELECT RAISE(ABORT, 'the visit is finalized'); END;

  CREATE TRIGGER finalized_photos_stay_as_printed BEFORE UPDATE ON photos
  WHEN (SELECT status FROM visits WHERE id = OLD.visitId) = 'finalized' AND (
    (OLD.slot, OLD.caption) IS NOT (NEW.slot, NEW.caption)
    OR (OLD.state = 'removed' AND NEW.state != 'removed')
    OR (OLD.state = 'live' AND (OLD.landmark, OLD.address) IS NOT (NEW.landmark, NEW.address))
  )
  BEGIN SELECT RAISE(ABORT, 'the visit is finalized'); END;
  `;
