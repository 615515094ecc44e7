import type {ComponentProps} from 'react';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

/** A notice that screen readers read out when it appears. */
export function AnnouncedNotice(
  props: ComponentProps<typeof NoticeBanner> & {title: string},
) {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <NoticeBanner {...props} />;
}
