export const canChooseServer: boolean = false;

export function defaultServerUrl(): string {
  return window.location.origin;
}
