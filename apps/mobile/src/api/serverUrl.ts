const ADDRESS = /^(https?:\/\/)?([a-z0-9][a-z0-9.-]*)(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const ON_THIS_NETWORK =
  /^(localhost|[a-z0-9-]+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/**
 * Turns an address as a parent types it into a base URL, or throws words fit to show them.
 * Only a development build may use plain HTTP, and only on its own network.
 */
export function parseServerUrl(typed: string, development: boolean = __DEV__): string {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name) throw new Error('Enter the server’s address, like record.example.org.');
  const host = name.toLowerCase();
  const mayBePlain = development && ON_THIS_NETWORK.test(host);
  const prefix = scheme?.toLowerCase() ?? (mayBePlain ? 'http://' : 'https://');
  if (prefix === 'http://' && !mayBePlain) {
    throw new Error('The server needs an https:// address, to keep your record private.');
  }
  return prefix + host + port + path;
}
