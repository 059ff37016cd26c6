import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, touchHandling } from '../theme/layout';
import Footer from './Footer';
import IconButton from './IconButton';
import ModalLayer, { type DismissModal } from './ModalLayer';
import OverlayOutlet from './OverlayOutlet';
import Typography from './Typography';

interface Props {
  title: string;
  onClose: () => void;
  /**
   * A ScrollContent or a VirtualList. Render a second sheet among the children, never beside
   * this one. To open anything after this sheet closes, close it with `dismissModal`.
   */
  children: ReactNode | ((dismissModal: DismissModal) => ReactNode);
  footer?: ReactNode;
  /** Required for a VirtualList, which has no height of its own. */
  isFullHeight?: boolean;
}

export default function Sheet({ title, onClose, children, footer, isFullHeight = false }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      {dismissModal => (
        <>
          <KeyboardAvoidingView
            behavior="padding"
            className="flex-1 justify-end"
            style={touchHandling.childrenOnly}
          >
            <View
              className={clsx('shrink rounded-t-large bg-card', isFullHeight && 'flex-1')}
              style={{ marginTop: top + GUTTER }}
            >
              <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
                <Typography role="heading" variant="title" numberOfLines={2} className="flex-1">
                  {title}
                </Typography>
                <IconButton
                  icon={X}
                  iconSize={18}
                  label="Close"
                  variant="filled"
                  onPress={onClose}
                />
              </View>
              {typeof children === 'function' ? children(dismissModal) : children}
              {footer ? <Footer>{footer}</Footer> : null}
            </View>
          </KeyboardAvoidingView>
          <OverlayOutlet />
        </>
      )}
    </ModalLayer>
  );
}
