import type {RootScreenProps} from '../../navigation/types';
import {ThemeScope} from '../../themes/ThemeScope';
import {SessionPlayer} from './components/SessionPlayer';

export function PlayerScreen({route: {params}}: RootScreenProps<'Player'>) {
  return (
    <ThemeScope isDark>
      <SessionPlayer key={params.contentId} {...params} />
    </ThemeScope>
  );
}
