import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/api/errors';

export interface Toast {
  message: string;
  onUndo?: () => unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ toast: { message, ...options } });
}

export function showError(error: unknown): void {
  showToast(messageOf(error));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
