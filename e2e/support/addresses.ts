export const API_PORT = 3100;
export const APP_PORT = 8100;

/** With `E2E_USE_DEV_SERVERS=1`, tests skip the export and use a running `npm run dev`. */
export const usesDevServers = Boolean(process.env.E2E_USE_DEV_SERVERS);

export const API_URL = `http://localhost:${usesDevServers ? 3000 : API_PORT}`;
export const APP_URL = `http://localhost:${usesDevServers ? 8081 : APP_PORT}`;
