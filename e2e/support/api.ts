import { randomUUID } from "node:crypto";

import type { OutboxBatchResult, SessionTokens, SignInResult } from "@/api/generated/api.schemas";
import type { OutboxDraft } from "@/offline/outbox/outbox-entry";

import { API_URL } from "./environment";

export async function callApi<T>(
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
): Promise<T> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      Authorization: `Bearer ${accessToken}`,
      Connection: "close",
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null");
}

export function signInWithoutCode(email: string, language = "en") {
  return callApi<SignInResult>("POST", "/dev/sign-in", { email, language });
}

export function listMails(email: string) {
  return callApi<{ subject: string; body: string }[]>("GET", `/dev/mails?recipient=${email}`);
}

export function createUniqueEmail() {
  return `${randomUUID().slice(0, 13)}@example.org`;
}

/** A staff member who acts through the API, to arrange a test or to check its effect. */
export class ApiUser {
  readonly id: string;

  constructor(
    readonly email: string,
    readonly tokens: SessionTokens,
  ) {
    this.id = tokens.staffId;
  }

  static async signIn(email: string) {
    return new ApiUser(email, (await signInWithoutCode(email)).tokens!);
  }

  callApi<T>(method: string, path: string, body?: unknown) {
    return callApi<T>(method, path, body, this.tokens.accessToken);
  }

  async sendItem(draft: OutboxDraft) {
    const items = [{ ...draft, id: randomUUID(), updatedAt: new Date().toISOString() }];
    const [result] = (await this.callApi<OutboxBatchResult>("POST", "/sync/outbox", { items }))
      .results;
    if (result!.error) throw new Error(`${draft.kind} was refused: ${result!.error.message}`);
    return result!.record;
  }
}
