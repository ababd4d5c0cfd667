export type DocumentAdapter = Record<never, never>;
