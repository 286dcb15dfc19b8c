export const finderStandIns = {};
