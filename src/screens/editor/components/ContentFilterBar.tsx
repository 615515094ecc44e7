import {useTranslation} from 'react-i18next';
import type {ContentFilters} from '../../../api/editor';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {SearchField} from '../../../components/SearchField';
import {FilterChip} from '../../../components/FilterChip';
import {CONTENT_KINDS, LIST_STATUSES} from '../contentList';

interface ContentFilterBarProps {
  filters: ContentFilters;
  onChange(filters: ContentFilters): void;
}

export function ContentFilterBar({filters, onChange}: ContentFilterBarProps) {
  const {t} = useTranslation(['editor', 'common']);
  return (
    <>
      <SearchField
        label={t('list.search')}
        value={filters.search}
        onChangeText={search => onChange({...filters, search})}
      />
      <AdaptiveRow>
        <FilterChip
          title={t('list.status')}
          unsetLabel={t('list.anyStatus')}
          options={LIST_STATUSES.map(value => ({
            value,
            label: t(`statuses.${value}`),
          }))}
          value={filters.status}
          onChange={status => onChange({...filters, status})}
        />
        <FilterChip
          title={t('list.kind')}
          unsetLabel={t('list.anyKind')}
          options={CONTENT_KINDS.map(value => ({
            value,
            label: t(`common:kinds.${value}`),
          }))}
          value={filters.kind}
          onChange={kind => onChange({...filters, kind})}
        />
      </AdaptiveRow>
    </>
  );
}
