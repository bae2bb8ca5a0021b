import { request } from "@playwright/test";

import { APP_URL } from "./environment";

/** Builds the bundle once, so that the first test does not wait for Metro. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: APP_URL, timeout: 900_000 });
  const html = await (await client.get("/")).text();
  const response = await client.get(html.match(/<script src="([^"]+)"/)![1]!);
  if (!response.ok()) throw new Error(`bundling failed: ${await response.text()}`);
  await client.dispose();
}
