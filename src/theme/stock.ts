/** The flex factors of the machine stock table's columns. */
export const stockColumnFlex = { model: 1.5, direct: 0.9, distributor: 1.5, public: 1 } as const;
