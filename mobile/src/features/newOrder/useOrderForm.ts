import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createOrder, getOrder, type OrderDetail, type OrderInput } from '@/api/generated';
import { hasErrorCode } from '@/api/RequestError';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { showErrorToast } from '@/components/toasts';
import { refreshCustomers } from '@/features/customers/customerQueries';
import { storeOrderDetail } from '@/features/orders/orderCache';
import { uploadPackagePhoto } from '@/features/photos/photoUploads';
import { refreshPickupLocations } from '@/features/pickups/pickupQueries';
import { printOrderLabel } from '@/features/printing/printQueue';
import { refreshWallet } from '@/features/wallet/walletQueries';
import { useServices, type Services } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';
import { orderSchema, type OrderSubmission, type OrderValues } from './orderSchema';

async function createOrderOnce(body: OrderInput, idempotencyKey: string): Promise<OrderDetail> {
  try {
    return await createOrder(body, { 'Idempotency-Key': idempotencyKey });
  } catch (error) {
    // An earlier attempt succeeded without a response, and the form was edited since.
    if (hasErrorCode(error, 'idempotency_key_reused') && error.details.existing_id) {
      showErrorToast(error);
      return await getOrder(error.details.existing_id);
    }
    // Another phone may have deleted the chosen location.
    void refreshPickupLocations();
    throw error;
  } finally {
    void refreshWallet();
  }
}

async function sendOrder(
  services: Services,
  { body, photoUri }: OrderSubmission,
  idempotencyKey: string,
): Promise<string> {
  const order = await createOrderOnce(body, idempotencyKey);
  storeOrderDetail(order);
  void refreshCustomers();
  useDeviceSettings.setState({ lastSize: order.size, lastVehicle: order.vehicle });
  if (photoUri) void uploadPackagePhoto(services, order.id, photoUri);
  if (useDeviceSettings.getState().isAutoPrintOn) printOrderLabel(order);
  return order.id;
}

export function useOrderForm(
  defaultValues: OrderValues,
  onSent: (orderId: string) => void,
): ApiForm<OrderValues, OrderSubmission> {
  const services = useServices();
  // One key for the life of the form: however often it is submitted, it makes at most one order.
  const [idempotencyKey] = useState(randomUUID);
  return useApiForm({
    schema: orderSchema,
    defaultValues,
    sendBody: (submission) => sendOrder(services, submission, idempotencyKey),
    onSuccess: onSent,
  });
}
