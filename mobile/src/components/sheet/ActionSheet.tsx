import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';
import { Sheet } from './Sheet';

type Props = {
  title?: string;
  /** A false entry is skipped. Pressing an action closes the sheet. */
  actions: (ButtonProps | false)[];
  onClose: () => void;
  children?: ReactNode;
};

export function ActionSheet({ title, actions, onClose, children }: Props): ReactNode {
  function runAction(action: ButtonProps): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {actions.map(
        (action) =>
          action && (
            <Button
              key={action.label}
              variant="tonal"
              {...action}
              onPress={() => runAction(action)}
            />
          ),
      )}
    </Sheet>
  );
}
