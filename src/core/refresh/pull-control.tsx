import { type ReactNode, useEffect, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useCore } from '../core-module';
import { useTheme } from '../theme/theme';
import { motion } from '../theme/tokens';

/** Pull to refresh. Android hands it the list as children, through props. */
export function PullControl(props: Partial<RefreshControlProps>): ReactNode {
  const { pull } = useCore().refresh;
  const { colours } = useTheme();
  const [isSpinning, setSpinning] = useState(false);

  useEffect(() => {
    if (!isSpinning) return;
    const timer = setTimeout(() => setSpinning(false), motion.pullMs);
    return () => clearTimeout(timer);
  }, [isSpinning]);

  return (
    <RefreshControl
      {...props}
      refreshing={isSpinning}
      tintColor={colours.brandInk}
      colors={[colours.brandInk]}
      progressBackgroundColor={colours.card}
      onRefresh={() => {
        setSpinning(true);
        pull();
      }}
    />
  );
}
