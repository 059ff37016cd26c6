import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { elevation } from '../theme/elevation';
import { touchHandling, useContentPadding } from '../theme/layout';
import Icon from './Icon';
import Typography from './Typography';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface Props extends Toast {
  onClose: () => void;
}

/** Floats above the tab bar and the keyboard. Only its action takes taps. */
export default function ToastView({ message, isError = false, action, onClose }: Props) {
  const { paddingBottom } = useContentPadding(true);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="absolute inset-0 justify-end"
      style={touchHandling.childrenOnly}
    >
      <View
        className="mx-gutter flex-row items-center rounded-medium bg-strong"
        style={[elevation.high, touchHandling.childrenOnly, { marginBottom: paddingBottom }]}
      >
        <View
          role="alert"
          className="flex-1 flex-row items-center gap-2.5 px-4 py-3.5"
          style={touchHandling.none}
        >
          <Icon source={isError ? CircleAlert : Info} color="page" size={18} />
          <Typography variant="smallLabel" color="page" className="flex-1">
            {message}
          </Typography>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              onClose();
              action.onPress();
            }}
            className="min-h-touch justify-center self-stretch px-4 active:opacity-60"
          >
            <Typography variant="label" color="page" className="underline">
              {action.label}
            </Typography>
          </Pressable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
