const { buildPreview, servePreview } = require('../../dev/scripts/previewServer');

/** Builds and serves the preview. REUSE_PREVIEW_BUILD=1 skips the build. */
module.exports = async function startPreview() {
  if (!process.env.REUSE_PREVIEW_BUILD) buildPreview();
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
};
