import type { ReactNode } from 'react';
import { Text } from 'react-native';

interface FieldErrorProps {
  message: string | null;
}

export const FieldError = ({ message }: FieldErrorProps): ReactNode =>
  message !== null && (
    <Text role="alert" aria-live="polite" className="font-regular text-caption text-error">
      {message}
    </Text>
  );
