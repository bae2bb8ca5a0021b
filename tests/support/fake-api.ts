import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { httpClient } from "@/api/client";

type RouteHandler = (request: InternalAxiosRequestConfig) => unknown;

export function createHttpError(
  request: InternalAxiosRequestConfig,
  status: number,
  code: string,
  params = {},
) {
  const response = {
    status,
    statusText: "",
    headers: {},
    config: request,
    data: { code, message: code, params },
  };
  return new AxiosError(code, undefined, request, undefined, response);
}

/** Answers requests from `routes`, keyed by "METHOD /path". Any other request gets no response. */
export function mockApi(routes: Record<string, RouteHandler>) {
  httpClient.defaults.adapter = async (request) => {
    const handleRequest = routes[`${request.method?.toUpperCase()} ${request.url}`];
    if (!handleRequest) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return {
      status: 200,
      statusText: "",
      headers: {},
      config: request,
      data: await handleRequest(request),
    };
  };
}
