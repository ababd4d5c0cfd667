import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Search } from '../../hooks/useSearch';
import { colors, spacing } from '../../theme';
import { FilterChips } from '../controls/FilterChips';
import { IconButton } from '../controls/IconButton';
import { SearchField } from '../controls/SearchField';
import { Column, Row } from '../layout/Flex';

export const RADII_KM = [1, 5, 20, 50];

const RADIUS_OPTIONS = RADII_KM.map((value) => ({ value, label: `${value} km` }));

export type NearbyFilters = {
  search: Search;
  radiusKm: number;
  setRadiusKm: (radiusKm: number) => void;
  /** False during a search, and if the user's position is denied or unavailable. */
  usesRadius: boolean;
};

type Props = {
  filters: NearbyFilters;
  onHeightChange: (height: number) => void;
  /** Banners. */
  children: ReactNode;
};

export function NearbyControls({ filters, onHeightChange, children }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Column
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.controls, { paddingTop: insets.top + spacing.md }]}
    >
      <Row>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Go back"
          backgroundColor={colors.surface}
          onPress={() => navigation.goBack()}
        />
        <Column isFlexible>
          <SearchField search={filters.search} placeholder="Serial or company" />
        </Column>
      </Row>
      {filters.usesRadius && (
        <FilterChips
          accessibilityLabel="Radius"
          options={RADIUS_OPTIONS}
          value={filters.radiusKm}
          onChange={filters.setRadiusKm}
        />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
});
