import { STORE_NAMES, SUPPORTER_PRODUCT_ID } from '@rafters/contracts/purchases';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { useServices } from '../../services/servicesContext';
import { useListProductsQuery } from '../../store/api/purchasesApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/networkSlice';

/** Offers Supporter at the store's price. It is disabled offline, where the server could not validate the purchase. */
export function SubscribeButton({
  isLoading,
  isDisabled,
  onPress,
}: Pick<ButtonProps, 'isLoading' | 'isDisabled' | 'onPress'>): ReactElement {
  const { billing } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: products, isFetching, refetch } = useListProductsQuery();
  const product = products?.find(({ id }) => id === SUPPORTER_PRODUCT_ID);

  if (!product && !isFetching) {
    return (
      <Banner tone="negative" message={`We couldn't get the price from ${STORE_NAMES[billing.store]}.`}>
        <Button label="Try again" size="small" variant="secondary" onPress={refetch} />
      </Banner>
    );
  }
  return (
    <Button
      label={product ? `Subscribe for ${product.displayPrice} a year` : 'Checking the price'}
      isLoading={isLoading || !product}
      isDisabled={isDisabled || isOffline}
      onPress={onPress}
    />
  );
}
