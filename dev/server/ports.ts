export const PREVIEW_PORT = Number(process.env.ORDERLEAF_PORT ?? 8080);
export const METRO_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
