const DEV_API_PORT = 5050;

export function getDevApiUrl(hostname) {
  return `http://${hostname}:${DEV_API_PORT}`;
}
