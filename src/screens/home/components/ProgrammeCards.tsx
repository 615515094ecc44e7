import {useTranslation} from 'react-i18next';
import {DoctorFirstNotice} from '../../../components/DoctorFirstNotice';
import {QueryFallback} from '../../../components/QueryFallback';
import {RestrictionNotice} from '../../../components/RestrictionNotice';
import {ShortWeekNotice} from '../../../components/ShortWeekNotice';
import {StaleDataBanner} from '../../../components/StaleDataBanner';
import {useProgrammeQuery} from '../../../hooks/programmeQueries';
import {getNextSession} from '../../../utils/programme';
import {CoachFollowUpNotice} from './CoachFollowUpNotice';
import {FollowUpCard} from './FollowUpCard';
import {HeroCard} from './HeroCard';
import {HeroSkeleton} from './HeroSkeleton';
import {LevelOfferCard} from './LevelOfferCard';
import {WeekCard} from './WeekCard';
import {WeekFinishedCard} from './WeekFinishedCard';

export function ProgrammeCards() {
  const {t} = useTranslation(['home', 'programme']);
  const query = useProgrammeQuery();
  const programme = query.data;
  if (!programme) {
    return (
      <QueryFallback
        query={query}
        errorTitle={t('programme:loadError')}
        skeleton={<HeroSkeleton />}
      />
    );
  }
  const {care, levelOffer, sessions} = programme;
  const nextSession = getNextSession(programme);
  return (
    <>
      <StaleDataBanner query={query} offlineMessage={t('offline')} />
      <DoctorFirstNotice care={care} />
      <FollowUpCard flag={care.followUpQuestion} />
      {care.coachFollowUp && (
        <CoachFollowUpNotice coachName={care.coachFollowUp.coachName} />
      )}
      {levelOffer && <LevelOfferCard offer={levelOffer} />}
      {nextSession && <HeroCard session={nextSession} />}
      {!nextSession && sessions.length > 0 && (
        <WeekFinishedCard programme={programme} />
      )}
      {sessions.length === 0 && <ShortWeekNotice programme={programme} />}
      {care.doctorFirstReason !== 'unwell' && <RestrictionNotice care={care} />}
      <WeekCard programme={programme} />
    </>
  );
}
