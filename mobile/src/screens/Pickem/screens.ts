export const PICKEM_SCREENS = {};
