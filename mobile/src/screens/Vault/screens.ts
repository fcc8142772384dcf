export const VAULT_SCREENS = {};
