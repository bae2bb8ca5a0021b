import { isAxiosError } from "axios";

import type { ErrorBody, ErrorCode } from "@/api/generated/api.schemas";
import { i18n } from "@/locales/i18n";

export type AppErrorCode =
  | ErrorCode
  | "offline"
  | "certificate_untrusted"
  | "local_file_unreadable"
  | "timeout"
  | "server_unavailable"
  | "storage_full"
  | "shift_staff_inactive";

/** The serialisable part of an error. `status` is the HTTP status, or 0 without a response. */
export interface ErrorDetails {
  status: number;
  code: AppErrorCode;
  params: Record<string, unknown>;
}

// A proxy's 429 has no error body.
const DEFAULT_RETRY_AFTER_SECONDS = 5;
// React Native puts the system's message into the response text: Java's exception, or the
// description of an NSURLError in the phone's language.
const CERTIFICATE_ERROR_PATTERN = /certificate|CertPath|not verified|sertifika/i;

export class AppError extends Error implements ErrorDetails {
  readonly status: number;
  readonly code: AppErrorCode;
  readonly params: Record<string, unknown>;

  constructor(
    status: number,
    body: { code: AppErrorCode; message?: string; params?: Record<string, unknown> },
  ) {
    super(body.message ?? body.code);
    this.status = status;
    this.code = body.code;
    this.params = body.params ?? {};
  }

  /** True if the server rejected the request itself, so that sending it again cannot succeed. */
  get isRejection(): boolean {
    return this.code !== "server_unavailable" && [403, 404, 409, 413, 422].includes(this.status);
  }

  /** How long a 429 asks to wait, or 0 for any other error. */
  get retryAfterMs(): number {
    if (this.status !== 429) return 0;
    return (Number(this.params.retryAfterSeconds) || DEFAULT_RETRY_AFTER_SECONDS) * 1000;
  }
}

function parseErrorBody(data: unknown, contentType: unknown): ErrorBody | undefined {
  // A download requests an ArrayBuffer, so its JSON error arrives undecoded.
  const isEncoded = data instanceof ArrayBuffer && contentType === "application/json";
  const body: unknown = isEncoded ? JSON.parse(new TextDecoder().decode(data)) : data;
  return typeof body === "object" && body !== null && "code" in body
    ? (body as ErrorBody)
    : undefined;
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const message = String(error);
  if (!isAxiosError(error)) return new AppError(0, { code: "internal_error", message });
  if (!error.response) {
    if (error.code === "ETIMEDOUT") return new AppError(0, { code: "timeout", message });
    const isText = !error.config?.responseType;
    const isUntrusted = isText && CERTIFICATE_ERROR_PATTERN.test(error.request?.responseText ?? "");
    return new AppError(0, { code: isUntrusted ? "certificate_untrusted" : "offline", message });
  }
  const { status, data, headers } = error.response;
  // A response without an error body comes from a proxy or a captive portal.
  return new AppError(
    status,
    parseErrorBody(data, headers["content-type"]) ?? { code: "server_unavailable", message },
  );
}

export function translateError({ code, params }: ErrorDetails): string {
  return i18n.t(`errors.${code}`, {
    replace: params,
    defaultValue: i18n.t("errors.internal_error"),
  });
}
