import Armchair from 'lucide-react-native/icons/armchair';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../api/content';
import {Icon} from './Icon';
import {Text} from './Text';
import {useTheme} from '../themes/useTheme';
import {convertToMinutes} from '../utils/format';

export function SessionFacts({content}: {content: ContentItem}) {
  const {t} = useTranslation(['common', 'programme']);
  const {isLargeText} = useTheme();
  const {durationSec, level, posture, equipment, summary} = content;
  const equipmentList = equipment.join(', ');
  const facts = [
    {
      icon: Clock,
      label: t('units.minutes', {count: convertToMinutes(durationSec ?? 0)}),
    },
    {icon: ChartNoAxesColumnIncreasing, label: t(`levels.${level}`)},
    {icon: PersonStanding, label: t(`postures.${posture ?? 'standing'}`)},
    {
      icon: Armchair,
      label:
        equipmentList.charAt(0).toUpperCase() + equipmentList.slice(1) ||
        t('programme:detail.noEquipment'),
    },
  ];
  return (
    <View className="gap-3 px-1">
      <View className="flex-row flex-wrap gap-y-2">
        {facts.map(({icon, label}) => (
          <View
            key={label}
            className={`flex-row items-center gap-2 pr-2 ${isLargeText ? 'w-full' : 'w-1/2'}`}>
            <Icon icon={icon} color="primary" size={22} />
            <Text variant="label" weight="medium" className="shrink">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {summary !== '' && <Text color="textSecondary">{summary}</Text>}
    </View>
  );
}
