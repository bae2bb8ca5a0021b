import axios, {
  AxiosError,
  type AxiosProgressEvent,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

async function readBody(response: Response, onChunk: () => void): Promise<ArrayBuffer> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
    chunks.push(result.value);
    onChunk();
  }
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

async function fetchBytes(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const response = await fetch(axios.getUri(config), {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
    signal: config.signal as AbortSignal | undefined,
    credentials: "omit",
  });
  const data = await readBody(response, () =>
    config.onDownloadProgress?.({} as AxiosProgressEvent),
  );
  const { status, statusText } = response;
  return { status, statusText, headers: Object.fromEntries(response.headers), config, data };
}

/**
 * XMLHttpRequest passes a binary body through base64, which blocks the JS thread for seconds per
 * 20 MB. Expo's global fetch hands over native buffers, and writes no plaintext to the disk.
 */
export async function sendWithNativeDownloads(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  if (config.responseType !== "arraybuffer") return getAdapter("xhr")(config);
  const response = await fetchBytes(config).catch((cause: unknown) => {
    throw new AxiosError(String(cause), AxiosError.ERR_NETWORK, config);
  });
  if (response.status < 300) return response;
  throw new AxiosError(`status ${response.status}`, undefined, config, undefined, response);
}
