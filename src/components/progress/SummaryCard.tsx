import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '../Card';
import {Text} from '../Text';

interface SummaryCardProps {
  title: string;
  /** The emphasised start of the one-line summary. */
  lead?: string;
  summary: string;
  footnote?: string;
}

export function SummaryCard({
  title,
  lead,
  summary,
  footnote,
  children,
}: PropsWithChildren<SummaryCardProps>) {
  return (
    <Card className="gap-2">
      <View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text color="textSecondary">
          {lead && <Text weight="semibold" color="primary">{`${lead} `}</Text>}
          {summary}
        </Text>
      </View>
      {children}
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
