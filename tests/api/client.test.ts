import { httpClient } from "@/api/client";
import { downloadFile, refreshTokens } from "@/api/generated/api";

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

  await expect(refreshTokens({ refreshToken: "refresh" })).rejects.toMatchObject({
    code: "offline",
  });
});

test("an attached HTML file is downloaded", async () => {
  mockHtmlResponse({ "content-disposition": "attachment; filename*=UTF-8''menu.html" });

  expect(await downloadFile("file")).toBe("<html></html>");
});
