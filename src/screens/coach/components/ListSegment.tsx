import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Divider} from '../../../components/Divider';

interface ListSegmentProps {
  index: number;
  count: number;
}

/** One row's share of a card, so that a virtualised list looks like a single card. */
export function ListSegment({
  index,
  count,
  children,
}: PropsWithChildren<ListSegmentProps>) {
  const topClassName = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClassName = index === count - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${topClassName} ${bottomClassName}`}>
      {index > 0 && <Divider className="mx-3" />}
      {children}
    </View>
  );
}
