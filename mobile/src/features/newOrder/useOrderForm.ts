import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createOrder, type OrderInput } from '@/api/generated';
import { hasErrorCode } from '@/api/RequestError';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { showErrorToast } from '@/components/toasts';
import { refreshCustomers } from '@/features/customers/customerQueries';
import { storeOrderDetail } from '@/features/orders/orderCache';
import { refreshPickupLocations } from '@/features/pickups/pickupQueries';
import { refreshWallet } from '@/features/wallet/walletQueries';
import { useDeviceSettings } from '@/store/deviceSettings';
import { orderSchema, type OrderValues } from './orderSchema';

/** Returns the id of the order that `idempotencyKey` stands for. */
async function sendOrder(body: OrderInput, idempotencyKey: string): Promise<string> {
  try {
    const order = await createOrder(body, { 'Idempotency-Key': idempotencyKey });
    storeOrderDetail(order);
    useDeviceSettings.setState({ lastSize: order.size, lastVehicle: order.vehicle });
    return order.id;
  } catch (error) {
    // An earlier attempt succeeded without a response, and the form was edited since.
    if (hasErrorCode(error, 'idempotency_key_reused') && error.details.existing_id) {
      showErrorToast(error);
      return error.details.existing_id;
    }
    void refreshPickupLocations();
    throw error;
  } finally {
    void refreshWallet();
    void refreshCustomers();
  }
}

export function useOrderForm(
  defaultValues: OrderValues,
  onSent: (orderId: string) => void,
): ApiForm<OrderValues, OrderInput> {
  // One key for the life of the form: however often it is submitted, it makes at most one order.
  const [idempotencyKey] = useState(randomUUID);
  return useApiForm({
    schema: orderSchema,
    defaultValues,
    sendBody: (body) => sendOrder(body, idempotencyKey),
    onSuccess: onSent,
  });
}
