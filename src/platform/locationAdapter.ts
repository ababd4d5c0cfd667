export type LocationAdapter = Record<never, never>;
