const HEX_PATTERN = `'#${'[0-9A-F]'.repeat(6)}'`;

/** A polymorphic owner gets a real foreign key through one generated column for each type. */
function defineOwnerColumn(ownerType: string): string {
  return `${ownerType}Id TEXT GENERATED ALWAYS AS (iif(ownerType = '${ownerType}', ownerId, NULL)) STORED
    REFERENCES ${ownerType}s (id)`;
}

export const INITIAL_SCHEMA = [
  `CREATE TABLE bottles (
    id TEXT PRIMARY KEY,
    brand TEXT NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    "range" TEXT NOT NULL,
    code TEXT NOT NULL,
    paintType TEXT NOT NULL CHECK (
      paintType IN ('acrylic', 'contrast', 'wash', 'ink', 'metallic', 'primer', 'technical', 'other')
    ),
    finish TEXT NOT NULL CHECK (finish IN ('matte', 'satin', 'gloss', 'metallic')),
    swatchHex TEXT CHECK (swatchHex GLOB ${HEX_PATTERN}),
    status TEXT NOT NULL CHECK (status IN ('owned', 'low', 'empty', 'wishlist')),
    quantity INTEGER NOT NULL CHECK (quantity >= 0),
    notes TEXT NOT NULL,
    paintKey TEXT NOT NULL UNIQUE,
    nameKey TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX bottlesByName ON bottles (nameKey)',

  `CREATE TABLE schemes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    description TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE layers (
    id TEXT PRIMARY KEY,
    schemeId TEXT NOT NULL REFERENCES schemes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    type TEXT NOT NULL CHECK (
      type IN (
        'basecoat', 'layer', 'glaze', 'wash', 'highlight', 'basing', 'primer', 'drybrush', 'varnish'
      )
    ),
    title TEXT NOT NULL,
    area TEXT NOT NULL,
    brush TEXT NOT NULL,
    technique TEXT NOT NULL,
    dilution TEXT NOT NULL,
    coats INTEGER NOT NULL CHECK (coats >= 1),
    targetDrops INTEGER CHECK (targetDrops BETWEEN 1 AND 500),
    lossPercent REAL CHECK (lossPercent BETWEEN 0 AND 100),
    scaledTotalDrops INTEGER CHECK (scaledTotalDrops >= targetDrops),
    predictedHex TEXT CHECK (predictedHex GLOB ${HEX_PATTERN})
  ) STRICT`,
  'CREATE INDEX layersByScheme ON layers (schemeId, position, predictedHex)',
  'CREATE INDEX layersByArea ON layers (area)',
  'CREATE INDEX layersByBrush ON layers (brush)',

  `CREATE TABLE ingredients (
    id TEXT PRIMARY KEY,
    layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    bottleId TEXT NOT NULL REFERENCES bottles (id),
    parts REAL NOT NULL CHECK (parts > 0),
    UNIQUE (layerId, position)
  ) STRICT`,
  'CREATE INDEX ingredientsByBottle ON ingredients (bottleId)',

  `CREATE TABLE additives (
    id TEXT PRIMARY KEY,
    layerId TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    bottleId TEXT REFERENCES bottles (id),
    label TEXT NOT NULL,
    parts REAL CHECK (parts > 0),
    CHECK (bottleId IS NOT NULL OR label <> ''),
    UNIQUE (layerId, position)
  ) STRICT`,
  'CREATE INDEX additivesByBottle ON additives (bottleId)',

  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    status TEXT NOT NULL CHECK (status IN ('planning', 'in_progress', 'paused', 'done')),
    notes TEXT NOT NULL,
    nextAction TEXT CHECK (nextAction <> ''),
    coverPhotoId TEXT REFERENCES photos (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX projectsByCoverPhoto ON projects (coverPhotoId)',

  `CREATE TABLE miniatures (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    kind TEXT NOT NULL CHECK (kind IN ('miniature', 'unit')),
    modelCount INTEGER NOT NULL CHECK (modelCount >= 1),
    schemeId TEXT REFERENCES schemes (id) ON DELETE SET NULL,
    status TEXT NOT NULL CHECK (
      status IN ('unprimed', 'primed', 'painting', 'basing', 'varnished', 'done')
    ),
    nextAction TEXT CHECK (nextAction <> ''),
    deskStepId TEXT REFERENCES brushSteps (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE UNIQUE INDEX miniaturesByProject ON miniatures (projectId, id)',
  'CREATE INDEX miniaturesByActivity ON miniatures (projectId, updatedAt, id, status, kind, modelCount)',
  'CREATE INDEX miniaturesByScheme ON miniatures (schemeId)',
  'CREATE INDEX miniaturesByDeskStep ON miniatures (deskStepId)',

  `CREATE TABLE brushSteps (
    id TEXT PRIMARY KEY,
    miniatureId TEXT NOT NULL REFERENCES miniatures (id) ON DELETE CASCADE,
    layerId TEXT REFERENCES layers (id) ON DELETE SET NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    text TEXT NOT NULL,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    modelsDone INTEGER NOT NULL CHECK (modelsDone >= 0),
    doneAt TEXT,
    frozenAt TEXT,
    frozenRecipe TEXT CHECK (frozenRecipe IS NULL OR json_valid(frozenRecipe)),
    CHECK (text <> '' OR layerId IS NOT NULL OR frozenRecipe IS NOT NULL),
    CHECK ((frozenAt IS NULL) = (frozenRecipe IS NULL)),
    UNIQUE (layerId, miniatureId)
  ) STRICT`,
  'CREATE INDEX brushStepsByMiniature ON brushSteps (miniatureId, position, done)',

  // No cascade: deleting an owner fails until the service has deleted its photo rows.
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('project', 'miniature', 'layer')),
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('before', 'reference', 'test', 'finished')),
    fileUri TEXT NOT NULL UNIQUE,
    caption TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    ${defineOwnerColumn('project')},
    ${defineOwnerColumn('miniature')},
    ${defineOwnerColumn('layer')}
  ) STRICT`,
  'CREATE INDEX photosByOwner ON photos (ownerId, kind, takenAt, id)',
  'CREATE INDEX photosByProject ON photos (projectId)',
  'CREATE INDEX photosByMiniature ON photos (miniatureId)',
  'CREATE INDEX photosByLayer ON photos (layerId)',

  `CREATE TABLE checklistTicks (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    handbookItemId TEXT NOT NULL,
    checkKey TEXT NOT NULL,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    UNIQUE (projectId, handbookItemId, checkKey)
  ) STRICT`,

  `CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'),
    defaultLossPercent REAL NOT NULL CHECK (defaultLossPercent BETWEEN 0 AND 100),
    dropLabel TEXT NOT NULL CHECK (dropLabel <> ''),
    handbookProjectId TEXT REFERENCES projects (id) ON DELETE SET NULL,
    lastBackupAt TEXT
  ) STRICT`,
  "INSERT INTO settings (id, defaultLossPercent, dropLabel) VALUES ('settings', 10, 'drops')",
];
