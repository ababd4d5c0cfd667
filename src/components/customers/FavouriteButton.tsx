import type { ReactElement } from 'react';
import { useSetFavourite } from '../../hooks/customers/useCustomers';
import { colors, tones } from '../../theme';
import type { CustomerOverview } from '../../types/api';
import { IconButton } from '../controls/IconButton';
import { showRetryToast } from '../states/toast';

type Props = { customer: CustomerOverview; color?: string };

export function FavouriteButton({ customer, color }: Props): ReactElement {
  const mutation = useSetFavourite(customer.id);
  const isFavourite = mutation.isPending ? mutation.variables : customer.isFavourite;
  const defaultColor = isFavourite ? tones.warning.solid : colors.textSecondary;

  function saveFavourite(value: boolean): void {
    mutation.mutateAsync(value).catch((error) => showRetryToast(error, () => saveFavourite(value)));
  }

  function handlePress(): void {
    // A second request could overtake the first and leave the opposite value.
    if (!mutation.isPending) saveFavourite(!isFavourite);
  }

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={color ?? defaultColor}
      accessibilityLabel={
        isFavourite
          ? `Remove ${customer.companyName} from favourites`
          : `Add ${customer.companyName} to favourites`
      }
      onPress={handlePress}
    />
  );
}
