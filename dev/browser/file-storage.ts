import type { FileStorage } from "@/device/adapters";

/** One Cache API cache per directory. */
export const browserFileStorage: FileStorage = {
  async listFiles(directory) {
    const requests = await (await caches.open(directory)).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  async readFile(directory, name) {
    const response = await (await caches.open(directory)).match(`/${name}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async writeFile(directory, name, bytes) {
    await (await caches.open(directory)).put(`/${name}`, new Response(new Uint8Array(bytes)));
  },
  async deleteFile(directory, name) {
    await (await caches.open(directory)).delete(`/${name}`);
  },
  async deleteDirectory(directory) {
    await caches.delete(directory);
  },
};
