import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect } from "@playwright/test";

import { DEV_SERVER_ARGUMENTS } from "./environment";

/** A second API process on the shared database, which one test may stop and start. */
export class ApiServer {
  readonly url: string;
  private process: ChildProcess | undefined;

  private constructor(private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async create() {
    const listener = createServer().listen(0, "127.0.0.1");
    await once(listener, "listening");
    const { port } = listener.address() as AddressInfo;
    await once(listener.close(), "close");
    return new ApiServer(port);
  }

  async start() {
    this.process = spawn(
      ".venv/bin/python",
      [...DEV_SERVER_ARGUMENTS, "--port", String(this.port)],
      { cwd: "server", stdio: "ignore" },
    );
    await expect(() => fetch(this.url)).toPass({ timeout: 120_000 });
  }

  async kill() {
    if (this.process?.kill("SIGKILL")) await once(this.process, "exit");
  }
}
