export const DEV_HOST_KEY = "dev-host-key";
export const DEMO_EMAIL = "hana@example.com";
export const EMPTY_ACCOUNT_EMAIL = "new@example.com";
export const DEMO_PASSWORD = "opening-night";
