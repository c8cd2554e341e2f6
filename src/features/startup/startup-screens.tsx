import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';

/** These screens render outside the navigator, where `Screen` cannot. */
function StartupLayout({ overline, children }: { overline: string; children: ReactNode }) {
  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <ScreenHeader overline={overline} title="Movie Notes" />
      {children}
    </View>
  );
}

export function LoadingScreen() {
  return (
    <StartupLayout overline="Opening your notebook">
      <View accessible role="progressbar" aria-label="Opening your notebook" className="gap-3 p-4">
        <Skeleton className="h-20 rounded-card" />
        <Skeleton className="h-72 rounded-card" />
        <View className="flex-row gap-3">
          <Skeleton className="h-28 flex-1 rounded-card" />
          <Skeleton className="h-28 flex-1 rounded-card" />
        </View>
      </View>
    </StartupLayout>
  );
}

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <StartupLayout overline="Intermission">
      <EmptyState
        icon="alert"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </StartupLayout>
  );
}
