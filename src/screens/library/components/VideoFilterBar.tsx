import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../api/profile';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Card} from '../../../components/Card';
import {FilterChip} from '../../../components/FilterChip';
import {Icon} from '../../../components/Icon';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTheme} from '../../../themes/useTheme';
import {LEVELS} from '../../../utils/content';
import {formatConditions} from '../../../utils/contentDetails';
import {DURATION_BANDS, type VideoFilters} from '../../../utils/videoFilters';

interface VideoFilterBarProps {
  filters: VideoFilters;
  /** Undefined until the profile has loaded. */
  conditions?: Profile['conditions'];
  onChange(filters: VideoFilters): void;
}

export function VideoFilterBar({
  filters,
  conditions,
  onChange,
}: VideoFilterBarProps) {
  const {t} = useTranslation(['library', 'common']);
  const {isExtraLargeText} = useTheme();

  function describeSafeFilter(): string | undefined {
    if (!conditions) {
      return undefined;
    }
    const namedConditions = conditions.filter(value => value !== 'none');
    if (namedConditions.length === 0) {
      return t('filters.safeWithoutConditions');
    }
    return t(filters.isSafeOnly ? 'filters.safeOn' : 'filters.safeOff', {
      conditions: formatConditions(namedConditions),
    });
  }

  return (
    <>
      <AdaptiveRow>
        <FilterChip
          title={t('filters.length')}
          unsetLabel={t('filters.anyLength')}
          options={DURATION_BANDS.map(value => ({
            value,
            label: t(`filters.durationBands.${value}`),
          }))}
          value={filters.durationBand}
          onChange={durationBand => onChange({...filters, durationBand})}
        />
        <FilterChip
          title={t('filters.level')}
          unsetLabel={t('filters.anyLevel')}
          options={LEVELS.map(value => ({
            value,
            label: t(`common:levels.${value}`),
          }))}
          value={filters.level}
          onChange={level => onChange({...filters, level})}
        />
      </AdaptiveRow>
      <Card padding="none" className="px-4 py-2.5">
        <SwitchRow
          label={t('filters.safe')}
          description={describeSafeFilter()}
          leading={
            !isExtraLargeText && (
              <Icon icon={ShieldCheck} color="success" size={26} />
            )
          }
          value={filters.isSafeOnly}
          onValueChange={isSafeOnly => onChange({...filters, isSafeOnly})}
        />
      </Card>
    </>
  );
}
