export const finderComponents = { CentresScreen: () => null, CentreScreen: () => null };
export const finderStores = [];
