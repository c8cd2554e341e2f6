import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1">
      <View className="pt-px">
        <Icon name="alert" size={16} color="danger" />
      </View>
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, className, children }: FieldProps) {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
