import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  createApiToken,
  createWebhook,
  updateWebhook,
  WebhookEvent,
  type ApiTokenInput,
  type WebhookResponse,
} from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { requiredName, requiredText } from '@/utils/fieldSchemas';
import { refreshIntegrations } from './integrationQueries';

const tokenSchema = z.object({ name: requiredName });
// Which URLs are allowed is the server's policy, so only the server checks it.
const webhookSchema = z.object({
  url: requiredText,
  events: z.array(z.enum(WebhookEvent)).min(1, 'required'),
  active: z.boolean(),
});

export type WebhookValues = z.input<typeof webhookSchema>;

export function useTokenForm(
  onCreated: (token: string) => void,
): ApiForm<ApiTokenInput, ApiTokenInput> {
  return useApiForm({
    schema: tokenSchema,
    defaultValues: { name: '' },
    sendBody: (body) => createApiToken(body).finally(refreshIntegrations),
    onSuccess: ({ token }) => onCreated(token),
  });
}

/** Edits `webhook`, or creates one when it is undefined. */
export function useWebhookForm(
  webhook: WebhookResponse | undefined,
  onCreated: (secret: string) => void,
): ApiForm<WebhookValues, WebhookValues> {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();

  async function saveWebhook(body: WebhookValues): Promise<string | undefined> {
    if (!webhook) return (await createWebhook(body)).secret;
    await updateWebhook(webhook.id, body);
  }

  return useApiForm({
    schema: webhookSchema,
    defaultValues: webhook ?? { url: '', events: Object.values(WebhookEvent), active: true },
    sendBody: (body) => saveWebhook(body).finally(refreshIntegrations),
    onSuccess: (secret) =>
      secret ? onCreated(secret) : closeWithToast(t('integrations.webhookSaved')),
  });
}
