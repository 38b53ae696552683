export interface RequestTables {
  idempotencyKeys: {
    userId: string;
    key: string;
    requestHash: string;
    reply: Buffer | null;
    expiresAt: string;
  };
  rateLimits: { key: string; used: number; expiresAt: string };
}
