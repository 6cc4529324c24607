let openInterfaceCount = 0;

/**
 * Runs `operation`, which opens a system interface: a picker, the camera, the share sheet or a
 * permission prompt. These move the app out of the foreground although the user has not left it.
 */
export async function runWithSystemInterface(operation) {
  openInterfaceCount += 1;
  try {
    return await operation();
  } finally {
    openInterfaceCount -= 1;
  }
}

export function isSystemInterfaceOpen() {
  return openInterfaceCount > 0;
}
