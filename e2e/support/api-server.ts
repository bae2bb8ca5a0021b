import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** A development server on a free port, which its test starts and stops. */
export class ApiServer {
  readonly url: string;
  private process: ChildProcess | undefined;

  private constructor(
    private readonly port: number,
    private readonly pythonArguments: string[],
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async create(pythonArguments: string[]) {
    const listener = createServer().listen(0, "127.0.0.1");
    await once(listener, "listening");
    const { port } = listener.address() as AddressInfo;
    await once(listener.close(), "close");
    return new ApiServer(port, pythonArguments);
  }

  start() {
    const child = spawn(
      ".venv/bin/python",
      [...this.pythonArguments, "--port", String(this.port)],
      { cwd: "server", stdio: ["ignore", "ignore", "pipe"] },
    );
    this.process = child;
    return new Promise<void>((resolve, reject) => {
      let output = "";
      child.stderr.on("data", (chunk) => {
        output += chunk;
        if (output.includes(`running on ${this.url}`)) resolve();
      });
      child.on("exit", (code) => reject(new Error(`server exited with code ${code}: ${output}`)));
    });
  }

  async kill() {
    if (this.process?.kill("SIGKILL")) await once(this.process, "exit");
  }
}
