import {useTranslation} from 'react-i18next';
import type {ContentKind} from '../../../api/editor';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {DISCIPLINE_IDS, LEVELS, SPACE_IDS} from '../../../utils/content';
import {ContraindicationsField} from './ContraindicationsField';
import {ContentTextField} from './ContentTextField';
import {SelectField} from './SelectField';

const POSTURES = ['standing', 'seated', 'both'] as const;

export function DetailFields({kind}: {kind: ContentKind}) {
  const {t} = useTranslation(['common', 'editor']);
  const isVideo = kind === 'video';
  const noneOption = {value: null, label: t('editor:form.none')};
  const disciplineOptions = DISCIPLINE_IDS.map(value => ({
    value,
    label: t(`disciplines.${value}`),
  }));
  const spaceOptions = SPACE_IDS.map(value => ({
    value,
    label: t(`spaces.${value}`),
  }));
  const spaceField = (
    <SelectField
      key="spaceId"
      name="spaceId"
      options={isVideo ? [noneOption, ...spaceOptions] : spaceOptions}
    />
  );
  return (
    <>
      <AdaptiveRow>
        {isVideo ? (
          <SelectField
            name="disciplineId"
            options={[noneOption, ...disciplineOptions]}
          />
        ) : (
          spaceField
        )}
        <SelectField
          name="level"
          options={LEVELS.map(value => ({value, label: t(`levels.${value}`)}))}
        />
      </AdaptiveRow>
      {isVideo && (
        <AdaptiveRow>
          {spaceField}
          <SelectField
            name="posture"
            options={POSTURES.map(value => ({
              value,
              label: t(`postures.${value}`),
            }))}
          />
        </AdaptiveRow>
      )}
      <ContraindicationsField />
      {isVideo && <ContentTextField name="equipment" />}
    </>
  );
}
