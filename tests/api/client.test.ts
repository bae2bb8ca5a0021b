import { AxiosError } from "axios";

import { httpClient } from "@/api/client";
import { downloadFile, refreshTokens } from "@/api/generated/api";
import { getServerTime } from "@/lib/clock";
import { useConnectionStore } from "@/stores/connection-store";

const REFRESH_BODY = { refreshToken: "refresh" };

afterEach(() => jest.useRealTimers());

function mockHtmlResponse(headers: Record<string, string> = {}) {
  httpClient.defaults.adapter = async (config) => ({
    status: 200,
    statusText: "",
    headers: { "content-type": "text/html; charset=utf-8", ...headers },
    config,
    data: "<html></html>",
  });
}

test("a captive portal's page is not accepted as a response", async () => {
  mockHtmlResponse();

  await expect(refreshTokens(REFRESH_BODY)).rejects.toMatchObject({
    code: "offline",
  });
});

test("an attached HTML file is downloaded", async () => {
  mockHtmlResponse({ "content-disposition": "attachment; filename*=UTF-8''menu.html" });

  expect(await downloadFile("file")).toBe("<html></html>");
});

test("a slow request times out without marking the server unreachable", async () => {
  jest.useFakeTimers();
  httpClient.defaults.adapter = ({ signal }) =>
    new Promise((_, reject) =>
      signal?.addEventListener?.("abort", () => reject(new AxiosError("Network Error"))),
    );
  const result = refreshTokens(REFRESH_BODY).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: "timeout" });
  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});

test.each([
  "java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
  "The certificate for this server is invalid.",
  "Bu sunucunun sertifikası geçersiz.",
])("the system error %j is named as an untrusted certificate", async (responseText) => {
  httpClient.defaults.adapter = (config) =>
    Promise.reject(new AxiosError("Network Error", "ERR_NETWORK", config, { responseText }));

  await expect(refreshTokens(REFRESH_BODY)).rejects.toMatchObject({
    code: "certificate_untrusted",
  });
});

test("a response's date corrects the clock", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-11T08:40:00Z") });
  const headers = { date: "Mon, 11 Jan 2027 09:00:00 GMT" };
  httpClient.defaults.adapter = async (config) => ({
    status: 200,
    statusText: "",
    headers,
    config,
    data: {},
  });

  await refreshTokens(REFRESH_BODY);

  expect(getServerTime()).toBe(Date.parse("2027-01-11T09:00:00Z"));
});
