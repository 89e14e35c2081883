/** Phones read QR codes natively. */
export async function prepareQrReader() {}
