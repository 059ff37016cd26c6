import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footer from './Footer';

interface Props {
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

/** Keeps a screen clear of the notch and the keyboard. */
export default function Screen({ children, footer }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
