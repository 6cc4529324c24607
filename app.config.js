module.exports = ({ config }) => {
  const apiUrl = process.env.KOYOMI_API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`KOYOMI_API_URL must be the server's https:// address, got: ${apiUrl}`);
  }
  return { ...config, extra: { apiUrl } };
};
