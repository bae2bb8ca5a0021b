import { AxiosError } from "axios";

import { apiStore } from "@/api/client";
import { getDirectory } from "@/api/generated/api";
import { TokenManager } from "@/api/token-manager";

import { createHttpError, mockApi } from "../support/fake-api";

const handleRefresh = jest.fn();
const onRefreshRejected = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  const tokens = { staffId: "nurse", accessToken: "expired", refreshToken: "first" };
  apiStore.setState({
    tokenManager: new TokenManager(tokens, { saveTokens: jest.fn(), onRefreshRejected }),
  });
  handleRefresh.mockReturnValue({ ...tokens, accessToken: "valid", refreshToken: "second" });
  mockApi({
    "POST /auth/refresh": handleRefresh,
    "GET /organization": (request) => {
      if (request.headers.Authorization !== "Bearer valid")
        throw createHttpError(request, 401, "invalid_token");
      return "ok";
    },
  });
});

test("five simultaneous 401s cause one refresh and five successful retries", async () => {
  const results = await Promise.all(Array.from({ length: 5 }, () => getDirectory()));

  expect(results).toEqual(["ok", "ok", "ok", "ok", "ok"]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test.each(["invalid_token", "account_deactivated"])(
  "a refresh rejected with %s is reported",
  async (code) => {
    handleRefresh.mockImplementation((request) =>
      Promise.reject(createHttpError(request, 401, code)),
    );

    await expect(getDirectory()).rejects.toThrow();

    expect(onRefreshRejected).toHaveBeenCalledWith(expect.objectContaining({ code }));
  },
);

test("a refresh that times out is not a rejected refresh", async () => {
  handleRefresh.mockRejectedValue(new AxiosError("timeout", AxiosError.ETIMEDOUT));

  await expect(getDirectory()).rejects.toMatchObject({ code: "timeout" });

  expect(onRefreshRejected).not.toHaveBeenCalled();
});
