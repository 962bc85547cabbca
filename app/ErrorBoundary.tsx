import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { LoadingScreen } from './LoadingScreen';

/** Replaces a crashed app with an error and a retry. Stored drafts are not affected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: undefined };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <LoadingScreen state={{ error, retry: () => this.setState({ error: undefined }) }} />;
  }
}
