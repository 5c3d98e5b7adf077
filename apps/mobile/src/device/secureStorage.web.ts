// A browser has no keychain; its storage is private to the server's origin.
const keyOf = (name: string): string => `homeed.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(keyOf(name));
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(keyOf(name), value);
}

export async function deleteSecret(name: string): Promise<void> {
  localStorage.removeItem(keyOf(name));
}
