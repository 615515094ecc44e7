import type {PropsWithChildren, ReactNode} from 'react';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {ScrollScreen} from '../../../components/ScrollScreen';

interface CheckPageProps {
  title: string;
  footer?: ReactNode;
}

export function CheckPage({
  title,
  footer,
  children,
}: PropsWithChildren<CheckPageProps>) {
  return (
    <ScrollScreen
      header={<NavigationHeader title={title} dismissal="close" />}
      footer={footer}>
      {children}
    </ScrollScreen>
  );
}
