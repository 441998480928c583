/** Columns carry the names of the domain properties, so that rows need no renaming. Decimals are TEXT. */
export const INITIAL_SCHEMA = `
CREATE TABLE businesses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  taxId TEXT NOT NULL,
  logoUri TEXT,
  currency TEXT NOT NULL,
  currencyFormat TEXT NOT NULL,
  decimalSep TEXT NOT NULL,
  dateFormat TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  businessId TEXT PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  defaultTemplateId TEXT NOT NULL,
  defaultTerms TEXT NOT NULL,
  numberPrefix TEXT NOT NULL,
  nextNumber INTEGER NOT NULL,
  shareAsImage INTEGER NOT NULL,
  logoWatermark INTEGER NOT NULL,
  signatureBelowTotal INTEGER NOT NULL,
  attachmentsInPdf INTEGER NOT NULL,
  paperSize TEXT NOT NULL
) STRICT;

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  businessId TEXT NOT NULL REFERENCES businesses ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('vendor', 'recipient')),
  name TEXT NOT NULL,
  contactPerson TEXT NOT NULL,
  email TEXT NOT NULL,
  phone TEXT NOT NULL,
  address TEXT NOT NULL,
  notes TEXT NOT NULL,
  deletedAt TEXT,
  searchKey TEXT NOT NULL
) STRICT;
CREATE INDEX contactsByName ON contacts (businessId, kind, searchKey);

CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  businessId TEXT NOT NULL REFERENCES businesses ON DELETE CASCADE,
  vendorId TEXT NOT NULL REFERENCES contacts,
  number TEXT NOT NULL,
  orderDate TEXT NOT NULL,
  expectedDate TEXT,
  currency TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'delayed', 'completed', 'canceled')),
  statusChangedAt TEXT NOT NULL,
  completedAt TEXT,
  sentAt TEXT,
  sourceLeadTimeDays INTEGER,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  numberKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  vendorName TEXT NOT NULL,
  total TEXT NOT NULL,
  lineCount INTEGER NOT NULL,
  receivedLineCount INTEGER,
  templateId TEXT NOT NULL,
  discountType TEXT NOT NULL,
  discountValue TEXT NOT NULL,
  shippingCost TEXT NOT NULL,
  signatureUri TEXT,
  vendorSnapshot TEXT NOT NULL,
  recipientSnapshot TEXT,
  notes TEXT NOT NULL,
  terms TEXT NOT NULL,
  UNIQUE (businessId, numberKey)
) STRICT;
CREATE INDEX ordersByDate ON orders (businessId, orderDate, createdAt, id, searchKey);
CREATE INDEX ordersByStatus ON orders (businessId, status, orderDate, createdAt, id, searchKey);
CREATE INDEX ordersByVendor ON orders (vendorId, businessId, orderDate, createdAt, id);
CREATE INDEX ordersByCreation ON orders (createdAt);
CREATE INDEX pendingOrdersByExpectedDate ON orders (expectedDate) WHERE status = 'pending';
CREATE INDEX signedOrdersByUpdate ON orders (businessId, updatedAt) WHERE signatureUri IS NOT NULL;

-- businessId, vendorId and orderDate repeat the order's values, so that one index finds an item's last purchase.
CREATE TABLE lineItems (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  position INTEGER NOT NULL,
  description TEXT NOT NULL,
  quantity TEXT NOT NULL,
  unit TEXT NOT NULL,
  rate TEXT NOT NULL,
  taxPercent TEXT NOT NULL,
  lineTotal TEXT NOT NULL,
  itemKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  businessId TEXT NOT NULL,
  vendorId TEXT NOT NULL,
  orderDate TEXT NOT NULL
) STRICT;
CREATE INDEX lineItemsByOrder ON lineItems (orderId, position);
CREATE INDEX lineItemsByVendorItem ON lineItems (vendorId, itemKey, orderDate);

-- One row for each item that a vendor has supplied. Only the triggers below write to this table.
CREATE TABLE vendorItems (
  vendorId TEXT NOT NULL,
  itemKey TEXT NOT NULL,
  businessId TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  lineCount INTEGER NOT NULL,
  PRIMARY KEY (vendorId, itemKey)
) STRICT, WITHOUT ROWID;
CREATE INDEX vendorItemsByBusiness ON vendorItems (businessId, lineCount DESC, searchKey);
CREATE INDEX vendorItemsByVendor ON vendorItems (vendorId, businessId, lineCount DESC, searchKey);

CREATE TRIGGER countInsertedLineItem AFTER INSERT ON lineItems BEGIN
  INSERT INTO vendorItems VALUES (new.vendorId, new.itemKey, new.businessId, new.searchKey, 1)
    ON CONFLICT DO UPDATE SET lineCount = lineCount + 1;
END;

CREATE TRIGGER countDeletedLineItem AFTER DELETE ON lineItems BEGIN
  UPDATE vendorItems SET lineCount = lineCount - 1 WHERE vendorId = old.vendorId AND itemKey = old.itemKey;
  DELETE FROM vendorItems WHERE vendorId = old.vendorId AND itemKey = old.itemKey AND lineCount = 0;
END;

CREATE TRIGGER countUpdatedLineItem AFTER UPDATE ON lineItems
WHEN new.vendorId <> old.vendorId OR new.itemKey <> old.itemKey BEGIN
  UPDATE vendorItems SET lineCount = lineCount - 1 WHERE vendorId = old.vendorId AND itemKey = old.itemKey;
  DELETE FROM vendorItems WHERE vendorId = old.vendorId AND itemKey = old.itemKey AND lineCount = 0;
  INSERT INTO vendorItems VALUES (new.vendorId, new.itemKey, new.businessId, new.searchKey, 1)
    ON CONFLICT DO UPDATE SET lineCount = lineCount + 1;
END;

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  position INTEGER NOT NULL,
  fileUri TEXT NOT NULL,
  name TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL
) STRICT;
CREATE INDEX attachmentsByOrder ON attachments (orderId, position);

CREATE TABLE statusEvents (
  sequenceNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  "from" TEXT,
  "to" TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX statusEventsByOrder ON statusEvents (orderId);

CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  receivedDate TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX receiptsByOrder ON receipts (orderId);

CREATE TABLE receiptLines (
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  lineItemId TEXT NOT NULL REFERENCES lineItems ON DELETE CASCADE,
  receivedQuantity TEXT NOT NULL,
  PRIMARY KEY (receiptId, lineItemId)
) STRICT;
CREATE INDEX receiptLinesByLineItem ON receiptLines (lineItemId);

CREATE TABLE drafts (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  businessId TEXT NOT NULL REFERENCES businesses ON DELETE CASCADE,
  content TEXT NOT NULL
) STRICT;
`;
