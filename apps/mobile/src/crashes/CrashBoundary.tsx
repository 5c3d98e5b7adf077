import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { BlockedScreen } from '@/screens/BlockedScreen';
import { reportCrash } from './reportCrash';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    // A crash while starting would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <BlockedScreen reason="crashed" onRetry={() => this.setState({ crashed: false })} />;
  }
}
