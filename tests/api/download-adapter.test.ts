import { apiStore } from "@/api/client";
import { downloadFile } from "@/api/generated/api";
import { downloadBytes } from "@/api/transfer";

function mockFetch(status: number, contentType: string, chunks: string[]) {
  const values = chunks.map((chunk) => new TextEncoder().encode(chunk));
  const response = {
    status,
    headers: new Map([["content-type", contentType]]),
    body: { getReader: () => ({ read: async () => ({ value: values.shift() }) }) },
  };
  globalThis.fetch = jest.fn().mockResolvedValue(response);
}

function downloadThumbnail() {
  apiStore.setState({ baseUrl: "https://koridor.test" });
  return downloadBytes((options) => downloadFile("file", { variant: "thumbnail" }, options));
}

test("a download joins the chunks of a native response", async () => {
  mockFetch(200, "application/pdf", ["ros", "ter"]);

  expect(new TextDecoder().decode(await downloadThumbnail())).toBe("roster");
});

test("a rejected download has the server's error code", async () => {
  mockFetch(403, "application/json", ['{"code": "forbidden"}']);

  await expect(downloadThumbnail()).rejects.toMatchObject({ status: 403, code: "forbidden" });
});

test("a download without a connection counts as offline", async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error("fetch failed"));

  await expect(downloadThumbnail()).rejects.toMatchObject({ code: "offline" });
});
