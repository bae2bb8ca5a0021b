import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { rootCertificates } from "node:tls";

const withCertificateAuthority = jest.requireActual("../../plugins/with-certificate-authority");

let directory: string;

/** Runs the plugin's file step on `pemText`, and returns the certificate resource. */
async function writeResources(pemText: string) {
  process.env.ANDROID_CA_FILE = join(directory, "ca.pem");
  writeFileSync(process.env.ANDROID_CA_FILE, pemText);
  const config = withCertificateAuthority({ name: "Koridor", slug: "koridor" });
  const modRequest = { projectRoot: directory, platformProjectRoot: directory };
  await config.mods.android.dangerous({ ...config, modRequest });
  return readFileSync(join(directory, "app/src/main/res/raw/certificate_authority.pem"), "utf8");
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "koridor-"));
});

afterEach(() => {
  delete process.env.ANDROID_CA_FILE;
  rmSync(directory, { recursive: true });
});

test("only the certificates of the file enter the app", async () => {
  const resource = await writeResources(`Bag Attributes\r\n${rootCertificates[0]}\nprivate key`);

  expect(resource.replace(/\s/g, "")).toBe(rootCertificates[0]!.replace(/\s/g, ""));
});

test("a file without a certificate fails the build", async () => {
  await expect(writeResources("not a certificate")).rejects.toThrow("holds no PEM certificate");
});
