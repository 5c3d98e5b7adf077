import type { SharedFile } from './sharing';

export async function shareFile({ uri, name }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
