import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {SelectionMark} from '../../../components/SelectionMark';
import {Text} from '../../../components/Text';
import type {Plan} from '../../../native/purchases/Purchases';
import {useTheme} from '../../../themes/useTheme';
import {formatMonthlyPrice} from '../plans';

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps) {
  const {t} = useTranslation('billing');
  const {isLargeText} = useTheme();
  const stateClassName = isSelected
    ? 'border-[2.5px] border-primary bg-primary-soft px-3 py-2'
    : 'border-[1.5px] border-border-strong bg-surface px-[13px] py-[9px]';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-row active:bg-surface-muted ${stateClassName}`}>
      <SelectionMark shape="radio" isSelected={isSelected} />
      <View
        className={`flex-1 gap-x-2 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <View className="shrink grow gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="bodyStrong">{t(`planNames.${plan.period}`)}</Text>
            {savingPercent > 0 && (
              <Badge
                tone="new"
                label={t('paywall.saving', {percent: savingPercent})}
              />
            )}
          </View>
          <Text variant="label" color="textSecondary">
            {plan.period === 'year'
              ? t('paywall.monthlyEquivalent', {
                  price: formatMonthlyPrice(plan),
                })
              : t('paywall.monthlyDescription')}
          </Text>
        </View>
        <View
          className={
            isLargeText
              ? 'flex-row flex-wrap items-baseline gap-x-2'
              : 'items-end'
          }>
          <Text variant="subheading">{plan.displayPrice}</Text>
          <Text variant="label" color="textSecondary">
            {t(`periods.${plan.period}`)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
