export const orderSizes = { ownerFilter: 132 } as const;
