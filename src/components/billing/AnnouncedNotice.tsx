import type {ComponentProps} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {NoticeBanner} from '../NoticeBanner';

/** A notice that screen readers read out when it appears. */
export function AnnouncedNotice(
  props: ComponentProps<typeof NoticeBanner> & {title: string},
) {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <NoticeBanner {...props} />;
}
