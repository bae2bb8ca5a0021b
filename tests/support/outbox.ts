import type { InternalAxiosRequestConfig } from "axios";

import type { OutboxItem, OutboxResult } from "@/api/generated/api.schemas";
import type { UserSession } from "@/offline/user-session";

export function parseItems(request: InternalAxiosRequestConfig): OutboxItem[] {
  return JSON.parse(request.data).items;
}

export function buildResult(item: OutboxItem, overrides: Partial<OutboxResult> = {}): OutboxResult {
  return {
    id: item.id,
    status: 200,
    error: null,
    supersededFields: [],
    record: null,
    ...overrides,
  };
}

export function enqueueComment({ outbox }: UserSession, text: string) {
  return outbox.enqueueItem({ kind: "task.comment", recordId: "task", payload: { text } });
}
