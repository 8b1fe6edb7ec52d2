import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OrderStatus } from '@/api/generated';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { WebhookValues } from './integrationForms';

export function EventCheckboxes({ control }: { control: Control<WebhookValues> }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: events, onChange },
    fieldState,
  } = useController({ control, name: 'events' });
  return (
    <FieldFrame
      label={t('integrations.events')}
      error={fieldState.invalid ? t('integrations.chooseEvent') : undefined}
    >
      <RowGroup>
        {Object.values(OrderStatus).map((status) => {
          const event = `order.${status}` as const;
          const isChecked = events.includes(event);
          return (
            <Touchable
              key={status}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() =>
                onChange(isChecked ? events.filter((item) => item !== event) : [...events, event])
              }
              className="min-h-12 flex-row items-center gap-3"
            >
              <Icon
                name={isChecked ? 'checkbox' : 'square-outline'}
                size={24}
                color={isChecked ? 'primary-text' : 'foreground-muted'}
              />
              <Text>{t(`orders.statuses.${status}`)}</Text>
            </Touchable>
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}
