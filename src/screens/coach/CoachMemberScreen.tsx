import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {NavigationHeader} from '../../components/NavigationHeader';
import {MemberProgressSection} from '../../components/progress/MemberProgressSection';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {UnsavedChangesDialog} from '../../components/UnsavedChangesDialog';
import {useMemberQuery, useRefetchMember} from '../../hooks/coachQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {RootScreenProps} from '../../navigation/types';
import {HeaderAction} from './components/HeaderAction';
import {MemberSummaryCard} from './components/MemberSummaryCard';
import {OpenFlagBanner} from './components/OpenFlagBanner';
import {ProgrammeEditorCard} from './components/ProgrammeEditorCard';
import {ResolvedFlagsCard} from './components/ResolvedFlagsCard';
import {useProgrammeEditor} from './useProgrammeEditor';

export function CoachMemberScreen({
  navigation,
  route,
}: RootScreenProps<'CoachMember'>) {
  const {t} = useTranslation('coach');
  const {memberId} = route.params;
  const query = useMemberQuery(memberId);
  const member = query.data;
  const editor = useProgrammeEditor(memberId);
  const manualRefresh = useManualRefresh(useRefetchMember(memberId));

  const messageButton = member && (
    <HeaderAction
      label={t('member.message')}
      icon={MessageCircle}
      onPress={() =>
        navigation.navigate('CoachThread', {threadId: member.threadId})
      }
    />
  );
  const saveButton = editor.hasChanges && (
    <>
      <FieldError message={editor.errorMessage} />
      <Button
        label={t('programme.save')}
        isBusy={editor.isSaving}
        onPress={editor.saveChanges}
      />
    </>
  );

  return (
    <ScrollScreen
      {...manualRefresh}
      header={
        <NavigationHeader
          title={member?.profile.displayName ?? t('member.title')}
          action={messageButton}
        />
      }
      footer={saveButton}>
      <StaleDataBanner query={query} offlineMessage={t('offline')} />
      {member ? (
        <>
          <MemberSummaryCard member={member} />
          {member.flags
            .filter(flag => !flag.resolvedAt)
            .map(flag => (
              <OpenFlagBanner key={flag.id} flag={flag} />
            ))}
          <ProgrammeEditorCard member={member} editor={editor} />
          <ResolvedFlagsCard
            flags={member.flags.filter(flag => flag.resolvedAt)}
          />
          <MemberProgressSection memberId={memberId} />
        </>
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('member.loadError')}
          skeleton={<SkeletonRows leading="avatar" />}
        />
      )}
      <UnsavedChangesDialog hasUnsavedChanges={editor.hasChanges} />
    </ScrollScreen>
  );
}
