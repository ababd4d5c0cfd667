export type GatewayTables = Record<never, never>;
