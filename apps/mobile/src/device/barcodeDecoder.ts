/** A phone's decoder is built in. */
export function prepareDecoder(): void {}
