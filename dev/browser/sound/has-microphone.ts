/** Asks the browser, which asks the user the first time. */
export async function hasMicrophone(): Promise<boolean> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  stream?.getTracks().forEach((track) => track.stop());
  return stream !== null;
}
