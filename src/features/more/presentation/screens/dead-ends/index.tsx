import { type ErrorBoundaryProps, router } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { SystemTheme } from '@/core/theme/theme';

import { moreText } from '../../en';

export function NotFoundScreen(): ReactNode {
  const { action, ...words } = moreText.notFound;
  return (
    <Page centred>
      <EmptyState
        {...words}
        icon={Signpost}
        actions={[
          { label: action, icon: Clock, onPress: () => router.replace('/') },
        ]}
      />
    </Page>
  );
}

/** It brings its own theme, since what failed may be the app's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { action, title, body } = moreText.crashed;
  useEffect(() => hideSplash(), []);
  return (
    <SystemTheme>
      <Page centred>
        <EmptyState
          isProblem
          icon={TriangleAlert}
          title={title}
          body={__DEV__ ? error.message : body}
          actions={[{ label: action, icon: RefreshCw, onPress: retry }]}
        />
      </Page>
    </SystemTheme>
  );
}
