// With inlineRequires, a module is evaluated at its first use, so a start skips the unopened
// screens and their libraries. No code may rely on a side effect of a module that it does not use.
module.exports = async function getTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};
