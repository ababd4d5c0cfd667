export type AuthTables = {
  sessions: { tokenHash: Buffer; userId: string; expiresAt: string };
  rateLimits: { key: string; points: number; expire: number | null };
};
