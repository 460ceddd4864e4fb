import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useDialogStore } from '@/stores/dialog.store';
import { colors } from '@/theme/tokens';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DialogCard } from './DialogCard';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { useIsShortWindow } from './useIsShortWindow';

/** Shows the dialogs that actions request through `showDialog`. */
export const DialogHost = (): ReactNode => {
  const dialog = useDialogStore((state) => state.pendingDialogs[0]);
  const closeDialog = useDialogStore((state) => state.closeDialog);
  const isShortWindow = useIsShortWindow();
  if (!dialog) return null;

  const buttons = dialog.choices.map(({ id, label, variant }) => (
    <Button key={id} label={label} variant={variant} onPress={() => closeDialog(id)} />
  ));
  const footer =
    buttons.length > 2 && !isShortWindow ? (
      <View className="gap-2.5">{buttons}</View>
    ) : (
      <ButtonRow>{buttons}</ButtonRow>
    );
  return (
    <DialogCard footer={footer} onDismiss={() => closeDialog(null)}>
      {!isShortWindow && dialog.icon && (
        <Icon name={dialog.icon} size={36} color={colors[dialog.severity ?? 'accent']} />
      )}
      <Heading title={dialog.title} />
      <Text className="mb-1.5 font-regular text-body text-textSecondary">{dialog.message}</Text>
    </DialogCard>
  );
};
