/** Phones decode QR codes natively, so there is nothing to load. */
export async function loadQrDecoder() {}
