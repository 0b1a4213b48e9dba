import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {ScreenFailure} from '@/components/layout/ScreenFailure';
import {ScreenFrame} from '@/components/layout/ScreenFrame';
import {i18n} from '@/translations';

/** A screen that fails keeps its Back button and the session banner. */
export const guardedScreen = ({children}: PropsWithChildren) => (
  <ErrorBoundary
    fallbackRender={failure => (
      <ScreenFrame title={i18n.t('common.appName')}>
        <ScreenFailure {...failure} />
      </ScreenFrame>
    )}>
    {children}
  </ErrorBoundary>
);
