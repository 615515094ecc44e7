import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {CheckPage} from './CheckPage';
import {InstructionList} from './InstructionList';

export function SafetyStep({onContinue}: {onContinue(): void}) {
  const {t} = useTranslation('progress', {keyPrefix: 'check.safety'});
  return (
    <CheckPage
      title={t('title')}
      footer={<Button label={t('continue')} onPress={onContinue} />}>
      <Text className="px-1">{t('introduction')}</Text>
      <InstructionList
        title={t('listTitle')}
        instructions={[t('chair'), t('worktop'), t('company'), t('shoes')]}
      />
      <NoticeBanner tone="warning" lead={t('stopLead')} message={t('stop')} />
    </CheckPage>
  );
}
