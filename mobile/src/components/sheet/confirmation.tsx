import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { MessageView } from '../MessageView';
import { Sheet } from './Sheet';

export type Confirmation = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
};

const useOpenConfirmation = create<Confirmation | null>(() => null);

export function requestConfirmation(confirmation: Confirmation): void {
  useOpenConfirmation.setState(confirmation, true);
}

export function closeConfirmation(): void {
  useOpenConfirmation.setState(null, true);
}

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useOpenConfirmation();
  if (!confirmation) return null;
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } =
    confirmation;

  function acceptConfirmation(): void {
    // The sheet can be tapped again while it slides away.
    if (useOpenConfirmation.getState() !== confirmation) return;
    closeConfirmation();
    onConfirm();
  }

  return (
    <Sheet key={title} onClose={closeConfirmation}>
      <MessageView
        illustration={
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={72} />
        }
        title={title}
        message={message}
      >
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={acceptConfirmation}
        />
        <Button
          label={cancelLabel ?? t('common.notNow')}
          variant="tonal"
          onPress={closeConfirmation}
        />
      </MessageView>
    </Sheet>
  );
}
