import { type FunctionComponent, memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, except that a new `onPress`, which most callers pass, does not cause a render. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl = memo(Control);
  return function ControlWithStableHandler(props) {
    return <MemoizedControl {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
