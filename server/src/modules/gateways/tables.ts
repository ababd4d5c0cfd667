import type { Generated, GeneratedAlways } from 'kysely';

export type GatewayTables = {
  gateways: {
    id: Generated<string>;
    name: string;
    tokenHash: Buffer;
    isFleetWide: boolean;
    createdAt: Generated<string>;
    revokedAt: string | null;
  };
  gatewaySerialNos: {
    gatewayId: string;
    serialNo: string;
    foldedSerialNo: GeneratedAlways<string>;
  };
};
