import type { ReactNode } from 'react';
import type { Resource } from '../../hooks/useResource';
import { LoadErrorState } from './LoadErrorState';
import { CardListSkeleton } from './Skeleton';

type Props<Data> = {
  resource: Resource<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a resource's data if there is any, and otherwise its loading or error state. */
export function ResourceContent<Data>({
  resource,
  skeleton = <CardListSkeleton />,
  children,
}: Props<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error) return <LoadErrorState error={resource.error} onRetry={resource.refetch} />;
  return skeleton;
}
