const MB = 1024 * 1024;

export const limits = {
  fileBytes: 100 * MB,
  videoBytes: 1024 * MB,
  videoSeconds: 60 * 60,
  imageBytes: 10 * MB,
  jsonBytes: 256 * 1024,

  nameLength: 60,
  titleLength: 150,
  searchLength: 200,
  bioLength: 300,
  reasonLength: 500,
  captionLength: 2000,
  suggestionLength: 2000,
  messageLength: 4000,
  descriptionLength: 8000,

  postPhotos: 10,
  groupMembers: 500,
  /** People whom one member follows. It bounds the cost of their feed. */
  follows: 5000,

  productImages: 6,
  stock: 1_000_000,
  orderLines: 30,
  orderQty: 999,
  /** An unpaid order is cancelled after this. */
  paymentMinutes: 30,
  /** A buyer may cancel goods that are still unsent after this. */
  shippingDays: 7,
  streetLength: 300,
  serviceFiles: 10,
  /** Small enough that sums of many amounts stay exact in a JSON number. */
  rials: 10_000_000_000_000,

  pageSize: 20,
  maxPageSize: 50,
  /** Counting unread things stops here. */
  unreadCount: 100,
  /** Values of one repeated query parameter. */
  queryValues: 30,

  codeLength: 6,
  codeSeconds: 5 * 60,
  codeTries: 5,
  codeResendSeconds: 60,
  /** How long a deletion request can be withdrawn. */
  deletionDays: 14,
} as const;
