import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import type { LocationFailure } from '../../hooks/nearby/useUserLocation';
import { Banner } from '../display/Banner';

type Props = {
  failure: LocationFailure;
  /** What works without a position, such as "search instead". */
  alternative: string;
  onRetry: () => void;
};

export function LocationBanner({ failure, alternative, onRetry }: Props): ReactElement {
  const { links } = usePlatform();
  if (failure === 'denied') {
    return (
      <Banner
        icon="location"
        tone="warning"
        title="Location access is off"
        message={`Open settings to allow it, or ${alternative}.`}
        onPress={() => void links.openSettings()}
      />
    );
  }
  return (
    <Banner
      icon="location"
      tone="warning"
      title="Can't find your position"
      message={`Check that location is on and tap to retry, or ${alternative}.`}
      onPress={() => onRetry()}
    />
  );
}
