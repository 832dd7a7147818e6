import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { navigateBack } from "@/lib/navigation";
import { redirectedOrderIdAtom } from "@/lib/orders/payment";
import { invalidateOrders } from "@/lib/orders/queries";
import { useRuntime } from "@/lib/runtime";

/** Where an instalment provider's link leads. Opening it proves no payment, so the order is read again. */
export default function PaymentReturnScreen(): null {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const { store, queryClient } = useRuntime();

  useEffect(() => {
    invalidateOrders(queryClient);
    // Unless the app was closed meanwhile, the sheet that opened the provider's page is underneath.
    if (!orderId || store.get(redirectedOrderIdAtom) === orderId)
      navigateBack();
    else
      router.dismissTo({ pathname: "/orders/[id]", params: { id: orderId } });
  }, [orderId, queryClient, store]);

  return null;
}
