import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {shadows} from '../themes/colors';
import {Icon} from './Icon';
import {Text} from './Text';

function renderToast({
  type,
  text1,
  isVisible,
  onPress,
}: ToastConfigParams<unknown>) {
  return (
    isVisible && (
      <Pressable
        role="status"
        onPress={onPress}
        className="min-h-14 w-11/12 flex-row items-center gap-3 rounded-field bg-inverse px-4 py-3"
        style={{boxShadow: shadows.floating}}>
        <Icon
          icon={type === 'error' ? CircleAlert : CircleCheck}
          color="onInverse"
        />
        <Text variant="bodyStrong" color="onInverse" className="flex-1">
          {text1}
        </Text>
      </Pressable>
    )
  );
}

const config: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + 8} />;
}
