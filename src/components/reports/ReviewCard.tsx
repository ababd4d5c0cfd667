import { type ComponentProps, Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ReportItem } from '../../types/api';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { ReviewRow } from './ReviewRow';

type Props = ComponentProps<typeof CardHeader> & { items: ReportItem[] };

export function ReviewCard({ items, ...headerProps }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      <CardHeader {...headerProps} />
      <View>
        {items.map((item) => (
          <Fragment key={item.key}>
            <Divider />
            <ReviewRow item={item} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
