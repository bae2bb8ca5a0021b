// Android apps trust only the system's certificate authorities. If ANDROID_CA_FILE names a PEM
// file at prebuild, the app also trusts the certificates in it.
const { X509Certificate } = require("node:crypto");
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const { dirname, join, resolve } = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/certificate_authority" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Returns only the certificates, so that a private key in the file never enters the app. */
function readCertificates(path) {
  const blocks = readFileSync(path, "utf8").match(CERTIFICATE_PATTERN);
  if (!blocks) throw new Error(`ANDROID_CA_FILE (${path}) holds no PEM certificate`);
  return blocks.map((block) => new X509Certificate(block).toString()).join("");
}

function writeResource(platformRoot, name, content) {
  const path = join(platformRoot, "app/src/main/res", name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function addResources(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const certificates = readCertificates(resolve(projectRoot, process.env.ANDROID_CA_FILE));
  writeResource(platformProjectRoot, "raw/certificate_authority.pem", certificates);
  writeResource(platformProjectRoot, "xml/network_security_config.xml", NETWORK_SECURITY_CONFIG);
  return config;
}

function addManifestAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:networkSecurityConfig"] = "@xml/network_security_config";
  return config;
}

module.exports = function withCertificateAuthority(config) {
  if (!process.env.ANDROID_CA_FILE) return config;
  return withAndroidManifest(
    withDangerousMod(config, ["android", addResources]),
    addManifestAttribute,
  );
};
