export type MediaAdapter = Record<never, never>;
