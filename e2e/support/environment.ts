export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** Each test creates a facility of its own, beside the demo hospital that screenshots use. */
export const DEV_SERVER_ARGUMENTS = [
  "-m",
  "dev",
  "--database",
  `koridor_e2e_${API_PORT}`,
  "--allow-multiple-facilities",
];
